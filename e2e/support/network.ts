const CORS_HEADERS = { 'access-control-allow-origin': '*' };

const API_BEHAVIORS = {
  up: (route) => route.fallback(),
  down: (route) => route.abort(),
  hanging: () => {},
  failing: (route) =>
    route.fulfill({
      status: 500,
      headers: CORS_HEADERS,
      json: { code: 'internal_error', message: '' },
    }),
  html: (route) =>
    route.fulfill({
      headers: CORS_HEADERS,
      contentType: 'text/html',
      body: '<h1>Guest Wi-Fi</h1>',
    }),
};

/**
 * Controls one phone's network. Playwright's own offline mode would also block the bundled assets,
 * which a phone always has.
 */
export async function controlNetwork(context, apiUrl, isInitiallyOffline) {
  let behavior = isInitiallyOffline ? 'down' : 'up';
  const sockets = [];

  await context.route(`${apiUrl}/**`, (route) => API_BEHAVIORS[behavior](route));
  await context.routeWebSocket(/socket\.io/, (socket) => {
    if (behavior !== 'up') return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  await context.addInitScript((initialValue) => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => (localStorage.getItem('e2e/offline') ?? initialValue) !== 'true',
    });
  }, String(isInitiallyOffline));

  async function setApiBehavior(nextBehavior) {
    behavior = nextBehavior;
    if (behavior !== 'up') await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  }

  async function setOffline(isOffline) {
    await setApiBehavior(isOffline ? 'down' : 'up');
    await context.pages()[0].evaluate((value) => {
      localStorage.setItem('e2e/offline', value);
      navigator.connection.dispatchEvent(new Event('change'));
    }, String(isOffline));
  }

  return { setApiBehavior, setOffline };
}
