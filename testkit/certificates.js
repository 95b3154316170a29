import { execFileSync } from "node:child_process";
import { X509Certificate } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { isIP } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** A certificate for `name`: self-signed, or signed by `ca`, which is an earlier result of this function. */
export const makeCertificate = ({ name = "localhost", ca } = {}) => {
  const dir = mkdtempSync(join(tmpdir(), "certificate-"));
  try {
    const args = ["req", "-x509", "-nodes", "-days", "30", "-keyout", "key.pem", "-out", "cert.pem"];
    args.push("-newkey", "ec", "-pkeyopt", "ec_paramgen_curve:prime256v1", "-subj", `/CN=${name}`);
    args.push("-addext", `subjectAltName=${isIP(name) ? "IP" : "DNS"}:${name}`);
    if (ca) {
      writeFileSync(join(dir, "ca-key.pem"), ca.key);
      writeFileSync(join(dir, "ca.pem"), ca.cert);
      args.push("-CA", "ca.pem", "-CAkey", "ca-key.pem");
    }
    execFileSync("openssl", args, { cwd: dir, stdio: "pipe" });
    const [key, cert] = ["key.pem", "cert.pem"].map((file) => readFileSync(join(dir, file), "utf8"));
    return { key, cert, fingerprint: new X509Certificate(cert).fingerprint256 };
  } finally {
    rmSync(dir, { recursive: true, force: true });
  }
};
