import { VENDORS } from "../samples/parties";
import type { Receipt } from "../samples/receipts";
import type { ExpenseSeed, EmployeeSeed } from "./seed-employee";
import { ARABIC_TERMS, ENGLISH_TERMS } from "./terms";

const PURCHASES = {
  diesel: { vendor: VENDORS.fuelStation, itemName: "ديزل", category: "fuel" },
  lunch: {
    vendor: VENDORS.restaurant,
    itemName: "وجبات غداء",
    category: "meals",
  },
  tools: {
    vendor: VENDORS.hardwareShop,
    itemName: "Cutting discs",
    category: "materials",
  },
  concrete: {
    vendor: VENDORS.concreteSupplier,
    itemName: "Concrete C35",
    category: "materials",
  },
  haulage: {
    vendor: VENDORS.carrier,
    itemName: "Flatbed trip to site",
    category: "transport",
  },
} as const;

export function buildExpenseSeed(
  status: ExpenseSeed["status"],
  purchase: keyof typeof PURCHASES,
  { totalMinor, ageInDays }: Pick<Receipt, "totalMinor" | "ageInDays">,
): ExpenseSeed {
  const { vendor, itemName, category } = PURCHASES[purchase];
  const receipt: Receipt = {
    vendor,
    itemName,
    totalMinor,
    ageInDays,
    invoiceNo: String(31_000 - 37 * ageInDays),
    hasQrCode: true,
    extension: vendor.language === "ar" ? "jpg" : "pdf",
  };
  return { status, category, receipt };
}

/** The first login holds the start state of every acceptance check. */
export const EMPLOYEE_SEEDS: EmployeeSeed[] = [
  {
    employee: {
      employeeNo: "1042",
      fullName: "Khalid Al-Otaibi",
      email: "khalid@example.com",
      phone: "+966500000142",
    },
    advances: [
      {
        reference: "ADV-0118",
        projectName: "Dammam Warehouse Extension",
        budgetMinor: 100_000,
        termsText: ENGLISH_TERMS,
        status: "settled",
        expenses: [
          buildExpenseSeed("approved", "haulage", {
            totalMinor: 70_000,
            ageInDays: 64,
          }),
        ],
      },
      {
        reference: "ADV-0131",
        projectName: "محطة ضخ المياه بالخرج",
        budgetMinor: 500_000,
        termsText: ARABIC_TERMS,
        status: "active",
        expenses: [
          buildExpenseSeed("approved", "concrete", {
            totalMinor: 365_000,
            ageInDays: 31,
          }),
          buildExpenseSeed("approved", "haulage", {
            totalMinor: 115_000,
            ageInDays: 26,
          }),
        ],
      },
      {
        reference: "ADV-0147",
        projectName: "Al Narjis School Complex",
        budgetMinor: 500_000,
        termsText: ENGLISH_TERMS,
        status: "active",
        expenses: [
          buildExpenseSeed("approved", "concrete", {
            totalMinor: 103_500,
            ageInDays: 18,
          }),
          buildExpenseSeed("approved", "diesel", {
            totalMinor: 28_750,
            ageInDays: 14,
          }),
          buildExpenseSeed("approved", "lunch", {
            totalMinor: 16_100,
            ageInDays: 11,
          }),
          buildExpenseSeed("rejected", "haulage", {
            totalMinor: 46_000,
            ageInDays: 9,
          }),
          buildExpenseSeed("submitted", "diesel", {
            totalMinor: 20_000,
            ageInDays: 5,
          }),
          buildExpenseSeed("draft", "tools", {
            totalMinor: 9_775,
            ageInDays: 4,
          }),
        ],
      },
      {
        reference: "ADV-0156",
        projectName: "توسعة طريق الثمامة",
        budgetMinor: 1_200_000,
        termsText: ARABIC_TERMS,
        status: "pending_acceptance",
      },
    ],
  },
  {
    employee: {
      employeeNo: "1187",
      fullName: "نورة القحطاني",
      email: "noura@example.com",
      phone: "+966500000187",
    },
    advances: [
      {
        reference: "ADV-0152",
        projectName: "تجهيز مكاتب برج العليا",
        budgetMinor: 500_000,
        termsText: ARABIC_TERMS,
        status: "active",
      },
      {
        reference: "ADV-0158",
        projectName: "Kuwait Site Office",
        budgetMinor: 750_000,
        currency: "KWD",
        termsText: ENGLISH_TERMS,
        status: "pending_acceptance",
      },
    ],
  },
  {
    employee: {
      employeeNo: "1203",
      fullName: "Imran Siddiqui",
      email: "spare@example.com",
    },
    advances: [],
  },
];
