// Every name and tax number here is invented.

export type Vendor = {
  name: string;
  address: string;
  taxNo: string;
  language: "ar" | "en";
};

export const COMPANY = {
  name: "Sadeem Contracting",
  taxNo: "300481726500003",
};

export const VENDORS = {
  fuelStation: {
    name: "محطة درب الواحة للوقود",
    address: "طريق الخرج، الرياض",
    taxNo: "310274918300003",
    language: "ar",
  },
  restaurant: {
    name: "مطعم سفرة الديرة",
    address: "حي الملز، الرياض",
    taxNo: "311590362700003",
    language: "ar",
  },
  hardwareShop: {
    name: "Falcon Ridge Hardware Est.",
    address: "King Fahd Road, Dammam",
    taxNo: "302846195700003",
    language: "en",
  },
  concreteSupplier: {
    name: "Dune Line Ready Mix Co.",
    address: "Second Industrial City, Riyadh",
    taxNo: "300739254100003",
    language: "en",
  },
  carrier: {
    name: "Red Sands Transport Co.",
    address: "Port Road, Jubail",
    taxNo: "310968413200003",
    language: "en",
  },
} satisfies Record<string, Vendor>;
