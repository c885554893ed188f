import { isAxiosError } from 'axios';

import type { FailureKind } from '../failures';

// Android's messages are English; those of iOS are in the phone's language.
const PLAIN_HTTP = /CLEARTEXT|App Transport Security/;
const CERTIFICATE =
  /[CcZz]ertifi[ck]at|Chain validation|not verified|(SSL|TLS)[ -](error|Fehler)|erreur (SSL|TLS)/;

/** Why a call got no answer, as far as the system says. A browser never does. */
export function connectionFailureOf(error: unknown): FailureKind {
  if (!isAxiosError(error)) return 'offline';
  if (error.code === 'ETIMEDOUT') return 'timeout';
  // React Native puts the system's message where the body would be.
  const message = String(error.request?.responseText);
  if (PLAIN_HTTP.test(message)) return 'plainHttp';
  return CERTIFICATE.test(message) ? 'untrustedCertificate' : 'offline';
}
