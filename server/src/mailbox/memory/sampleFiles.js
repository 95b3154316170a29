import { crc32, deflateSync } from "node:zlib";

const uint32 = (value) => {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
};

const pngChunk = (type, data) => {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([uint32(data.length), body, uint32(crc32(body))]);
};

const sunsetPixel = (x, y) => {
  if (y > 215 + 14 * Math.sin(x / 45) + 6 * Math.sin(x / 17)) return [14, 42, 58];
  if (Math.hypot(x - 320, y - 185) < 48) return [255, 224, 150];
  return [40 + y * 0.85, 90 + y * 0.25, 170 - y * 0.3];
};

/** A 480 by 320 picture of a sunset over hills. */
export const samplePng = () => {
  const [width, height] = [480, 320];
  const rowBytes = 1 + width * 3;
  const rows = Buffer.alloc(height * rowBytes);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) rows.set(sunsetPixel(x, y), y * rowBytes + 1 + x * 3);
  }
  return Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    pngChunk("IHDR", Buffer.concat([uint32(width), uint32(height), Buffer.from([8, 2, 0, 0, 0])])),
    pngChunk("IDAT", deflateSync(rows)),
    pngChunk("IEND", Buffer.alloc(0)),
  ]);
};

/** A one-page PDF. */
export const samplePdf = () => {
  const page = [
    "BT /F1 26 Tf 72 750 Td (Coast walk: the plan) Tj",
    "/F1 14 Tf 0 -44 Td (Saturday: 08:12 train, then 14 km to the lighthouse.) Tj",
    "0 -24 Td (Sunday: back over the hills, home by six.) Tj ET",
  ].join("\n");
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
    `<< /Length ${page.length} >>\nstream\n${page}\nendstream`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
  ];
  let pdf = "%PDF-1.4\n";
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, position) => {
    index += `${String(pdf.length).padStart(10, "0")} 00000 n \n`;
    pdf += `${position + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${pdf.length}\n%%EOF\n`;
  return Buffer.from(pdf + index + trailer);
};
