import 'reflect-metadata';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
// Apple's library requires these extensions.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; privateKey: CryptoKey },
) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(
    ALGORITHM,
    false,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** Generates a certificate chain in the form of Apple's, and signs payloads with it. */
export async function createAppleSigner() {
  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Root', [authorityExtension]);
  const intermediate = await issueCertificate(
    'CN=Intermediate',
    [authorityExtension, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Leaf',
    [new Extension(LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) =>
    der.toString('base64'),
  );
  return {
    rootCertificate: root.der,
    signPayload: (payload: JWTPayload) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
