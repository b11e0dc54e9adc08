import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SignJWT, type JWTPayload } from 'jose';
import { createEcKeyPair } from './provider-mocks';

// Apple's library requires these two marker extensions.
const OPENSSL_CONFIG = `
[req]
distinguished_name = subject
[subject]
[root]
basicConstraints = critical, CA:TRUE
[intermediate]
basicConstraints = critical, CA:TRUE
1.2.840.113635.100.6.2.1 = ASN1:NULL
[leaf]
1.2.840.113635.100.6.11.1 = ASN1:NULL
`;

/** Creates a root, an intermediate and a leaf certificate, shaped like the App Store's. */
export function createCertificateChain() {
  const directory = mkdtempSync(join(tmpdir(), 'tidelock-certificates-'));
  const runOpenssl = (command: string) =>
    execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
  writeFileSync(join(directory, 'openssl.cnf'), OPENSSL_CONFIG);

  function issueCertificate(name: string, signerOptions: string) {
    const { privateKey, privateKeyPem } = createEcKeyPair();
    writeFileSync(join(directory, `${name}.key`), privateKeyPem);
    runOpenssl(`req -new -config openssl.cnf -key ${name}.key -subj /CN=${name} -out ${name}.csr`);
    runOpenssl(
      `x509 -req -in ${name}.csr ${signerOptions} -set_serial 1 -days 2 -sha256 ` +
        `-extfile openssl.cnf -extensions ${name} -out ${name}.crt`,
    );
    const { raw } = new X509Certificate(readFileSync(join(directory, `${name}.crt`)));
    return { privateKey, certificate: raw };
  }

  const root = issueCertificate('root', '-signkey root.key');
  const intermediate = issueCertificate('intermediate', '-CA root.crt -CAkey root.key');
  const leaf = issueCertificate('leaf', '-CA intermediate.crt -CAkey intermediate.key');
  rmSync(directory, { recursive: true });

  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: root.certificate,
    signPayload: (payload: JWTPayload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
