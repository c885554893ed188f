const { X509Certificate } = require('node:crypto');
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

// This file overrides `usesCleartextTraffic`, which debug builds need for Metro.
const ALLOWS_PLAIN_HTTP = { main: false, debug: true, debugOptimized: true };

const securityConfig = (
  allowsPlainHttp,
) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsPlainHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="@raw/certificate_authority" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** The certificate as bare PEM, since Android refuses any text around it. */
function readCertificate(file) {
  try {
    const bytes = readFileSync(file);
    if (bytes.toString().split('BEGIN CERTIFICATE').length > 2) {
      throw new Error('it holds several certificates');
    }
    return new X509Certificate(bytes).toString();
  } catch (error) {
    throw new Error(
      `ANDROID_CA_FILE must be one root certificate, in PEM or DER: ${error.message}`,
    );
  }
}

/** Makes Android trust the authority in `file` as well as the system's. */
module.exports = (config, { file }) => {
  if (!file) return config;

  withAndroidManifest(config, (mod) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    attributes['android:networkSecurityConfig'] =
      '@xml/network_security_config';
    return mod;
  });

  return withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const write = (name, text) => {
        const target = path.join(platformProjectRoot, 'app/src', name);
        mkdirSync(path.dirname(target), { recursive: true });
        writeFileSync(target, text);
      };
      write(
        'main/res/raw/certificate_authority.pem',
        readCertificate(path.resolve(projectRoot, file)),
      );
      for (const [variant, allows] of Object.entries(ALLOWS_PLAIN_HTTP)) {
        write(
          `${variant}/res/xml/network_security_config.xml`,
          securityConfig(allows),
        );
      }
      return mod;
    },
  ]);
};
