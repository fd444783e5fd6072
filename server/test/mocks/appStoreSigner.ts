import "reflect-metadata";

import { webcrypto } from "node:crypto";

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import { SignJWT, type JWTPayload } from "jose";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const DER_NULL = new Uint8Array([5, 0]);
/** The extensions that mark Apple's intermediate and its App Store signing certificate. */
const INTERMEDIATE_MARKER = new Extension("1.2.840.113635.100.6.2.1", false, DER_NULL);
const LEAF_MARKER = new Extension("1.2.840.113635.100.6.11.1", false, DER_NULL);
const AUTHORITY_CONSTRAINT = new BasicConstraintsExtension(true);

type Issuer = { subject: string; privateKey: webcrypto.CryptoKey };

async function createCertificate(subject: string, extensions: Extension[], issuer?: Issuer) {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, ["sign", "verify"]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date("2020-01-01"),
    notAfter: new Date("2045-01-01"),
    signingAlgorithm: ALGORITHM,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** Signs as the App Store does, under a new root. Every signer uses the same names, as a forger would. */
export async function createAppStoreSigner() {
  const root = await createCertificate("CN=Root", [AUTHORITY_CONSTRAINT]);
  const intermediate = await createCertificate(
    "CN=Intermediate",
    [AUTHORITY_CONSTRAINT, INTERMEDIATE_MARKER],
    root,
  );
  const leaf = await createCertificate("CN=Signing", [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString("base64"));

  return {
    rootCertificate: root.der,
    signPayload: (payload: JWTPayload) =>
      new SignJWT({ signedDate: Date.parse("2027-01-01"), ...payload })
        .setProtectedHeader({ alg: "ES256", x5c })
        .sign(leaf.privateKey),
  };
}
