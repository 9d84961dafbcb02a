import 'reflect-metadata';
import { randomUUID, webcrypto, X509Certificate } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
export const SIGNED_DATE_MS = Date.parse('2026-06-01');

async function createCertificate({ name, issuer, isCa, oid }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await x509.X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: `CN=${issuer?.name ?? name}`,
      notBefore: new Date('2026-01-01'),
      notAfter: new Date('2026-12-01'),
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [
        new x509.BasicConstraintsExtension(isCa, undefined, true),
        ...(oid ? [new x509.Extension(oid, false, ASN1_NULL)] : []),
      ],
    },
    webcrypto,
  );
  return { name, keys, der: Buffer.from(certificate.rawData) };
}

export function createRoot() {
  return createCertificate({ name: 'Test Root', isCa: true });
}

export function toNodeCertificate(certificate) {
  return new X509Certificate(certificate.der);
}

/** Signs as the App Store does, with a chain that ends at `root`. */
export async function createAppleSigner(root, overrides = {}) {
  const intermediate = await createCertificate({
    name: 'Test Intermediate',
    issuer: root,
    isCa: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    name: 'Test Signer',
    issuer: intermediate,
    isCa: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ der }) =>
    der.toString('base64'),
  );
  return payload =>
    new CompactSign(
      Buffer.from(JSON.stringify({ signedDate: SIGNED_DATE_MS, ...payload })),
    )
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.keys.privateKey);
}

export function createTransaction(user, overrides = {}) {
  return {
    bundleId: 'app.emberfly',
    productId: 'app.emberfly.pro',
    type: 'Non-Consumable',
    environment: 'Production',
    originalTransactionId: randomUUID(),
    appAccountToken: user.id.toUpperCase(),
    purchaseDate: SIGNED_DATE_MS,
    ...overrides,
  };
}
