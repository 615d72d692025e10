import { DAY_MS } from "@core/time";
import { listen } from "@dev/stack/listen";
import { sign } from "jsonwebtoken";
import { KJUR } from "jsrsasign";
import { generateKeyPairSync, X509Certificate } from "node:crypto";

const sigalg = "SHA256withECDSA";
const inDays = (days) =>
  new Date(Date.now() + days * DAY_MS).toISOString().replace(/[-:T]|\.\d+/g, "");

export const newKeys = () =>
  generateKeyPairSync("ec", {
    namedCurve: "P-256",
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });

let serial = 0;

function issue(name, issuer, ext) {
  const { publicKey, privateKey } = newKeys();
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: ++serial },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: inDays(-1),
    notafter: inDays(1),
    sbjpubkey: publicKey,
    cakey: issuer?.privateKey ?? privateKey,
    sigalg,
    ext,
  }).getPEM();
  return { name, issuer, pem, privateKey };
}

function ocspAnswer({ name, pem, issuer }, status) {
  const responder = issue(`OCSP for ${name}`, issuer, [
    { extname: "extKeyUsage", array: ["ocspSigning"] },
  ]);
  const certid = { issuerCert: issuer.pem, subjectCert: pem, alg: "sha256" };
  const hex = new KJUR.asn1.ocsp.OCSPResponse({
    resstatus: 0,
    restype: "ocspBasic",
    respid: { name: responder.pem },
    prodat: inDays(0),
    array: [{ certid, status, thisupdate: inDays(0), nextupdate: inDays(1) }],
    certs: [responder.pem],
    reskey: responder.privateKey,
    sigalg,
  }).tohex();
  return Buffer.from(hex, "hex");
}

/**
 * A chain shaped like Apple's. The library asks whichever OCSP responder a certificate names, and
 * these name one on loopback, which calls the leaf "good" or "revoked", or is "down".
 */
export async function startAuthority(verdict = "good") {
  const answers = new Map();
  const { url, close } = await listen((request, response) => {
    response.writeHead(verdict === "down" ? 503 : 200).end(answers.get(request.url));
  });
  const authority = { extname: "basicConstraints", cA: true };
  const applesMarks = (oid, path) => [
    { extname: `1.2.840.113635.100.6.${oid}`, extn: "0500" },
    { extname: "authorityInfoAccess", array: [{ ocsp: url + path }] },
  ];
  const root = issue("Root", null, [authority]);
  const middle = issue("Middle", root, [authority, ...applesMarks("2.1", "/middle")]);
  const leaf = issue("Leaf", middle, applesMarks("11.1", "/leaf"));
  if (verdict !== "down") {
    answers.set("/middle", ocspAnswer(middle, { status: "good" }));
    answers.set("/leaf", ocspAnswer(leaf, { status: verdict, time: inDays(0) }));
  }

  const chain = [leaf, middle, root].map(({ pem }) => new X509Certificate(pem).raw);
  const header = { alg: "ES256", x5c: chain.map((der) => der.toString("base64")) };
  return {
    root: chain[2],
    sign: (payload, key = leaf.privateKey) => sign(payload, key, { algorithm: "ES256", header }),
    close,
  };
}
