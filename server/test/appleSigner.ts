import 'reflect-metadata';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';

const ES256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

const AUTHORITY = new BasicConstraintsExtension(true);
// Apple's library demands these two marks.
const INTERMEDIATE = new Extension(
  '1.2.840.113635.100.6.2.1',
  false,
  ASN1_NULL,
);
const RECEIPTS = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);

async function issue(subject, extensions, issuer?) {
  const keys = await crypto.subtle.generateKey(ES256, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('1971-01-01'),
    notAfter: new Date('2199-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    signingAlgorithm: ES256,
    extensions,
  });
  return { subject, ...keys, der: Buffer.from(certificate.rawData) };
}

const encode = json => Buffer.from(JSON.stringify(json)).toString('base64url');

/** Signs payloads the way Apple does, under a home-made root. */
export async function createAppleSigner() {
  const root = await issue('CN=Test Root', [AUTHORITY]);
  const middle = await issue('CN=Test CA', [AUTHORITY, INTERMEDIATE], root);
  const leaf = await issue('CN=Test Receipts', [RECEIPTS], middle);
  const x5c = [leaf, middle, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    async sign(payload) {
      const content = `${encode({ alg: 'ES256', x5c })}.${encode(payload)}`;
      const signature = await crypto.subtle.sign(
        ES256,
        leaf.privateKey,
        Buffer.from(content),
      );
      return `${content}.${Buffer.from(signature).toString('base64url')}`;
    },
  };
}
