import { contractsTable } from "../../database/tables";
import { assertFound } from "../assertFound";

export async function loadContract(handle, contractId) {
  const contract = await contractsTable.findById(handle, contractId);
  assertFound(contract, { contractId }, "This contract has been deleted.");
  return contract;
}
