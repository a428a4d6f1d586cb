import type { Server, ServerContext } from '@/server/http/server-context';

/** Serves the files by which iOS and Android let the app use this domain's passkeys. */
export function registerAssociationRoutes(server: Server, { settings }: ServerContext): void {
  const options = { config: { access: 'public' }, schema: { hide: true } } as const;

  server.get('/.well-known/apple-app-site-association', options, async () => ({
    webcredentials: { apps: settings.APPLE_APP_IDS },
  }));

  server.get('/.well-known/assetlinks.json', options, async () => [
    {
      relation: [
        'delegate_permission/common.get_login_creds',
        'delegate_permission/common.handle_all_urls',
      ],
      target: {
        namespace: 'android_app',
        package_name: settings.ANDROID_PACKAGE,
        sha256_cert_fingerprints: settings.ANDROID_CERT_FINGERPRINTS,
      },
    },
  ]);
}
