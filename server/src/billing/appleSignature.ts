import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { ApiError } from '../http/ApiError';

/** Apple's root also certifies keys that developers hold; only App Store signers have these extensions. */
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const chainSchema = z.tuple([z.string(), z.string(), z.string()]);
const signedPayloadSchema = z.looseObject({ signedDate: z.number() });

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const parsed = new ParsedCertificate(new Uint8Array(certificate.raw));
  return parsed.getExtension(oid) !== null;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate) {
  return (
    issuer.ca &&
    certificate.issuer === issuer.subject &&
    certificate.verify(issuer.publicKey)
  );
}

function isValidAt({ validFrom, validTo }: X509Certificate, timeMs: number) {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

async function readSignedPayload(jws: string, root: X509Certificate) {
  // The third certificate is the sender's claim of a root, and is ignored for the configured one.
  const [leaf, intermediate] = chainSchema
    .parse(decodeProtectedHeader(jws).x5c)
    .map(der => new X509Certificate(Buffer.from(der, 'base64')));
  const isTrusted =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, APPLE_INTERMEDIATE_OID) &&
    hasExtension(leaf, APPLE_LEAF_OID);
  if (!isTrusted) {
    throw new Error('x5c is not an App Store chain of the configured root');
  }

  const { payload } = await compactVerify(jws, leaf.publicKey, {
    algorithms: ['ES256'],
  });
  const data = signedPayloadSchema.parse(
    JSON.parse(Buffer.from(payload).toString()),
  );
  // A restored purchase can be older than the lifetime of the certificate that signed it.
  const chain = [leaf, intermediate, root];
  if (!chain.every(certificate => isValidAt(certificate, data.signedDate))) {
    throw new Error(`x5c was not valid at signedDate=${data.signedDate}`);
  }
  return data;
}

/** Returns the payload of a JWS that the App Store signed, or throws `invalidReceipt`. */
export async function verifyAppleSignature<Payload>(
  jws: string,
  root: X509Certificate,
  payloadSchema: z.ZodType<Payload>,
): Promise<Payload> {
  try {
    return payloadSchema.parse(await readSignedPayload(jws, root));
  } catch (cause) {
    throw new ApiError(
      'invalidReceipt',
      'The JWS is not signed by the App Store for this app',
      { cause },
    );
  }
}
