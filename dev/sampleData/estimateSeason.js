export const SAMPLE_CUSTOMERS = [
  ["Lakeside Dental", "8 Shoreline Drive", "office@lakesidedental.example"],
  ["Oakridge HOA", "1200 Oakridge Parkway", "board@oakridge.example"],
  ["Maple Court", "54 Maple Court", "manager@maplecourt.example"],
  ["Hilltop Bakery", "310 Summit Avenue", "hello@hilltopbakery.example"],
  ["Birch Lane", "17 Birch Lane", "birchlane@mail.example"],
  ["Dana Whitfield", "742 Juniper Way", "dana.whitfield@mail.example"],
  ["Marcus Okafor", "29 Prairie View Road", "m.okafor@mail.example"],
  ["Elena Núñez", "905 Cardinal Street", "elena.nunez@mail.example"],
  ["Tom and Priya Shah", "66 Heron Circle", "shahfamily@mail.example"],
  ["Riverside Chapel", "2 Mill Road", "office@riversidechapel.example"],
  ["Grace Lindqvist", "481 Aspen Trail", ""],
].map(([name, street, email], index) => ({
  name,
  email,
  siteAddress: `${street}, Madison, WI`,
  phone: `(608) 555-01${10 + index}`,
}));

/**
 * Oldest first. `age` is the number of days before today on which the estimate was written and sent, and `length`
 * replaces the first dimension of the plan's first measurement.
 */
export const SAMPLE_JOBS = [
  { customer: "Riverside Chapel", plan: "cleanup", age: 96, outcome: "accepted" },
  { customer: "Marcus Okafor", plan: "planting", length: "52", age: 80, outcome: "declined" },
  { customer: "Dana Whitfield", plan: "patio", length: "18", age: 68, outcome: "signed" },
  { customer: "Grace Lindqvist", plan: "drip", age: 52, outcome: "sent" },
  { customer: "Elena Núñez", plan: "planting", length: "64", age: 47, outcome: "signed" },
  { customer: "Tom and Priya Shah", plan: "sod", length: "35", age: 36, outcome: "declined" },
  { customer: "Marcus Okafor", plan: "mulch", length: "110", age: 33, outcome: "signed" },
  { customer: "Oakridge HOA", plan: "sod", age: 28, outcome: "sent" },
  { customer: "Riverside Chapel", plan: "lawnCare", age: 21, outcome: "accepted" },
  { customer: "Grace Lindqvist", plan: "mulch", length: "75", age: 14, outcome: "signed" },
  { customer: "Hilltop Bakery", plan: "drip", age: 9, outcome: "sent" },
  { customer: "Tom and Priya Shah", plan: "planting", age: 8, outcome: "signed" },
  { customer: "Maple Court", plan: "patio", age: 4, outcome: "sent" },
  { customer: "Birch Lane", plan: "cleanup", age: 2, outcome: "sent" },
  { customer: "Elena Núñez", plan: "mulch", age: 1, outcome: "draft" },
  { customer: "Lakeside Dental", plan: "bedsAndPatio", age: 0, outcome: "draft" },
];
