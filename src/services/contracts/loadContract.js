import { contractsTable } from "../../database/tables";
import { RuleError } from "../../utils/RuleError";

export async function loadContract(handle, contractId) {
  const contract = await contractsTable.findById(handle, contractId);
  if (contract) return contract;
  throw new RuleError(`contractId ${contractId} does not exist`, {
    userMessage: "This contract has been deleted.",
    code: "notFound",
  });
}
