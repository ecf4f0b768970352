import type { FastifyInstance } from 'fastify';

import { PUBLIC } from '../http/access';
import type { Services } from '../services';

/** Tells iOS and Android which apps may use this domain's passkeys. With no app set, the lists are empty. */
export function wellKnownRoutes(api: FastifyInstance, { settings }: Services): void {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = settings;

  api.get('/.well-known/apple-app-site-association', PUBLIC, async () => ({
    webcredentials: { apps: IOS_APP_ID ? [IOS_APP_ID] : [] },
  }));

  const androidApp = {
    relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
    target: { namespace: 'android_app', package_name: ANDROID_PACKAGE, sha256_cert_fingerprints: ANDROID_CERT_SHA256 },
  };
  api.get('/.well-known/assetlinks.json', PUBLIC, async () => (ANDROID_PACKAGE ? [androidApp] : []));
}
