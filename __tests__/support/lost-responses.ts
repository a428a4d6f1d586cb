/** While `sendRequests` runs, the server handles each request and then cuts its connection. */
export async function runWithLostResponses(backend, sendRequests) {
  function dropResponse(request, response) {
    response.end = () => request.socket.destroy();
  }
  backend.server.server.prependListener('request', dropResponse);
  await sendRequests();
  backend.server.server.off('request', dropResponse);
}
