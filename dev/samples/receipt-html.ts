import { readFileSync } from "node:fs";

import { toDataURL } from "qrcode";

import { COMPANY } from "./parties";
import {
  getPrintedFields,
  VAT_PERCENT,
  type PrintedFields,
  type Receipt,
} from "./receipts";

const FONT_BASE64 = readFileSync(
  require.resolve("@expo-google-fonts/ibm-plex-sans-arabic/500Medium/IBMPlexSansArabic_500Medium.ttf"),
  "base64",
);

const LABELS = {
  ar: {
    title: "فاتورة ضريبية مبسطة",
    taxNo: "الرقم الضريبي",
    invoiceNo: "رقم الفاتورة",
    date: "التاريخ",
    customer: "العميل",
    subtotal: "المجموع قبل الضريبة",
    tax: "ضريبة القيمة المضافة",
    total: "الإجمالي شامل الضريبة",
    footer: "شكراً لزيارتكم",
  },
  en: {
    title: "Tax Invoice",
    taxNo: "VAT No",
    invoiceNo: "Invoice No",
    date: "Date",
    customer: "Customer",
    subtotal: "Subtotal",
    tax: "VAT",
    total: "Total",
    footer: "Thank you for your business",
  },
};

const STYLE = `
  @font-face { font-family: Receipt; src: url(data:font/ttf;base64,${FONT_BASE64}); }
  html { background: white; }
  body { margin: 0; font: 15px/1.9 Receipt; color: #222; text-align: center; }
  main { padding: 28px 22px; }
  h1 { margin: 0; font-size: 22px; font-weight: normal; }
  p { display: flex; justify-content: space-between; margin: 0; }
  hr { margin: 10px 0; border: 0; border-top: 1px dashed #777; }
  img { display: block; width: 170px; margin: 8px auto; mix-blend-mode: multiply; }
  .jpg { width: 380px; padding: 32px; background: linear-gradient(150deg, #8d7f6e, #5d5348); }
  .jpg main { background: linear-gradient(165deg, #fdfcf8, #ebe8e0); rotate: -0.8deg; box-shadow: 2px 6px 14px #0007; }
`;

function formatDecimal(amountMinor: number): string {
  return (amountMinor / 100).toFixed(2);
}

/** The Saudi e-invoice QR payload: five tag-length-value records in Base64. */
function buildQrPayload(fields: PrintedFields): string {
  const values = [
    fields.vendorName,
    fields.vendorTaxNo,
    `${fields.invoiceDate}T10:24:00`,
    formatDecimal(fields.totalMinor),
    formatDecimal(fields.taxMinor),
  ];
  const records = values.flatMap((value, index) => [
    Buffer.from([index + 1, Buffer.byteLength(value)]),
    Buffer.from(value),
  ]);
  return Buffer.concat(records).toString("base64");
}

function buildRow(label: string, value: string): string {
  return `<p><span>${label}</span><span dir="ltr">${value}</span></p>`;
}

export async function buildReceiptHtml(receipt: Receipt): Promise<string> {
  const { vendor } = receipt;
  const labels = LABELS[vendor.language];
  const fields = getPrintedFields(receipt);
  const qrImage = `<img src="${await toDataURL(buildQrPayload(fields), { scale: 8 })}">`;

  return `<!doctype html>
    <style>${STYLE}</style>
    <body class="${receipt.extension}"><main dir="${vendor.language === "ar" ? "rtl" : "ltr"}">
      <h1>${vendor.name}</h1>
      <div>${vendor.address}</div>
      <div>${labels.title}</div>
      <hr>
      ${buildRow(labels.taxNo, vendor.taxNo)}
      ${buildRow(labels.invoiceNo, fields.invoiceNo)}
      ${buildRow(labels.date, `${fields.invoiceDate} 10:24`)}
      ${receipt.extension === "pdf" ? buildRow(labels.customer, COMPANY.name) : ""}
      <hr>
      ${buildRow(receipt.itemName, formatDecimal(fields.subtotalMinor))}
      <hr>
      ${buildRow(labels.subtotal, formatDecimal(fields.subtotalMinor))}
      ${buildRow(`${labels.tax} ${VAT_PERCENT}%`, formatDecimal(fields.taxMinor))}
      ${buildRow(labels.total, `SAR ${formatDecimal(fields.totalMinor)}`)}
      <hr>
      ${receipt.hasQrCode ? qrImage : ""}
      <div>${labels.footer}</div>
    </main></body>`;
}
