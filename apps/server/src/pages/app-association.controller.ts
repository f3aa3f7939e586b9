import { appPaths } from '@kievit/domain';
import { Controller, Get, Inject } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { Public } from '../auth/session.guard.ts';
import { notFound } from '../http/refusal.ts';
import { SETTINGS, type Settings } from '../settings.ts';

/** iOS and Android read these files before they let the app use this host's passkeys and invite links. */
@Public()
@Controller('.well-known')
export class AppAssociationController {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  @Get('apple-app-site-association')
  @ApiOperation({ summary: 'Get the iOS association file' })
  @ApiOkResponse({ description: 'The associated-domains file for APPLE_APP_ID', schema: { type: 'object' } })
  getAppleAssociation() {
    const appId = this.settings.APPLE_APP_ID;
    if (!appId) throw notFound('association file: APPLE_APP_ID is not set');
    return {
      webcredentials: { apps: [appId] },
      applinks: { details: [{ appIDs: [appId], components: [{ '/': appPaths.invite('*') }] }] },
    };
  }

  /** This format has no paths: the intent filter in the app's manifest limits links to /invite/. */
  @Get('assetlinks.json')
  @ApiOperation({ summary: 'Get the Android association file' })
  @ApiOkResponse({
    description: 'The Digital Asset Links statement for ANDROID_PACKAGE',
    schema: { type: 'array', items: { type: 'object' } },
  })
  getAndroidAssetLinks() {
    const { ANDROID_PACKAGE: packageName, ANDROID_CERT_FINGERPRINTS: fingerprints } = this.settings;
    if (!packageName || fingerprints.length === 0) {
      throw notFound('association file: ANDROID_PACKAGE or ANDROID_CERT_FINGERPRINTS is not set');
    }
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: packageName,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ];
  }
}
