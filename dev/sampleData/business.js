import { TRADES } from "../../src/domain/library/trades";
import { seedLibrary } from "../../src/services/library/seedLibrary";
import { buildTax, insertTestProfile } from "../testing/fixtures";
import { priceSampleLibrary } from "./library";

const PROFILE = {
  address: "418 Alder Street, Madison, WI 53703",
  phone: "(608) 555-0142",
  email: "office@evergreenyard.example",
  licenseNumber: "LC-204817",
  insurer: "Harbor Mutual",
  policyNumber: "GL-7731-042",
  paymentTerms: "We invoice the balance on completion.",
  warranty: "Plants we supply and install are warranted for one year.",
  paymentInstructions: "Make checks payable to Evergreen Yard Co.",
  trades: TRADES,
};

/** A set-up business with every trade priced. It has no tax and no deposit, so totals are the sums of their lines. */
export async function addBusiness(context, profileOverrides = {}) {
  await insertTestProfile(context, { ...PROFILE, ...profileOverrides });
  await context.database.runTransaction((handle) => seedLibrary(handle, { trades: TRADES, unitSystem: "imperial" }));
  await priceSampleLibrary(context);
}

export function addSampleBusiness(context) {
  return addBusiness(context, { taxes: [buildTax({ ratePercent: "5.5", taxOn: "materials" })], depositPercent: "25" });
}
