import {
  AutosaveField,
  Button,
  CardList,
  EmptyState,
  IconButton,
  Screen,
  SectionHeader,
  showActionMenu,
  SwitchRow,
} from "../../../components";
import { getOptionName, listOptionMembers, optionNameField } from "../../../domain/lineItems/options";
import { calculateLineAmount } from "../../../domain/pricing/calculateTotals";
import { makeOptionRequired, renameOption } from "../../../services/editor/optionGroups";
import { setOptionAccepted } from "../../../services/estimates/setOptionAccepted";
import { formatMoney, sumCents } from "../../../utils/money";
import { EstimateRecordScreen } from "../EstimateRecordScreen";
import { ExtraFeeList } from "../extras/ExtraFeeList";
import { LineList } from "../lines/LineList";
import { useEstimateEditing } from "../useEstimateEditing";

const REQUIRED_NAME_FIELD = optionNameField.min(1, "Enter a name for this option");

function OptionGroup({ record, optionGroup, navigation }) {
  const estimateId = record.estimate.id;
  const optionGroupId = optionGroup.id;
  const { runEdit, deleteWithUndo } = useEstimateEditing(estimateId);
  const { lineItems, extraFees } = listOptionMembers(record, optionGroupId);
  const amountCents = sumCents(lineItems, calculateLineAmount) + sumCents(extraFees, (fee) => fee.amountCents);
  const openRoute = (name) => () => navigation.navigate(name, { estimateId, optionGroupId });

  async function makeRequired() {
    await runEdit(makeOptionRequired, { optionGroupId });
    navigation.goBack();
  }

  async function deleteOption() {
    const rowIds = { lineItemIds: lineItems.map(({ id }) => id), extraFeeIds: extraFees.map(({ id }) => id) };
    await deleteWithUndo(rowIds, "Option deleted");
    navigation.goBack();
  }

  function openMenu() {
    return showActionMenu({
      title: getOptionName(record, optionGroup),
      actions: [
        {
          title: "Make it part of the job",
          subtitle: "No longer optional",
          icon: "lock-closed-outline",
          onPress: makeRequired,
        },
        {
          title: "Delete option",
          subtitle: "With its lines and fees",
          icon: "trash-outline",
          isDestructive: true,
          onPress: deleteOption,
        },
      ],
    });
  }

  return (
    <Screen
      title="Option"
      subtitle={`${formatMoney(amountCents)}, ticked as one`}
      layout="list"
      headerRight={<IconButton icon="ellipsis-horizontal" label="Option actions" onPress={openMenu} />}
      bottomBar={<Button title="Add line" icon="add" onPress={openRoute("LibraryPicker")} />}
    >
      <LineList
        record={record}
        optionGroupId={optionGroupId}
        header={
          <>
            <AutosaveField
              label="Option name"
              value={optionGroup.name}
              schema={REQUIRED_NAME_FIELD}
              onSave={(name) => runEdit(renameOption, { optionGroupId, name })}
            />
            <CardList>
              <SwitchRow
                title="Starts ticked"
                subtitle="Counted in the total"
                value={optionGroup.isAccepted}
                onChange={(isAccepted) => runEdit(setOptionAccepted, { optionGroupId, isAccepted })}
              />
            </CardList>
          </>
        }
        footer={
          <>
            <SectionHeader title="Fees" action={{ title: "Add fee", onPress: openRoute("ExtraFeeForm") }} />
            <ExtraFeeList estimate={record.estimate} extraFees={extraFees} />
          </>
        }
      />
    </Screen>
  );
}

export function OptionGroupScreen({ navigation, route }) {
  function renderOption(record) {
    const optionGroup = record.optionGroups.find(({ id }) => id === route.params.optionGroupId);
    if (optionGroup) return <OptionGroup record={record} optionGroup={optionGroup} navigation={navigation} />;
    return (
      <Screen title="Option">
        <EmptyState
          illustration="lines"
          title="Nothing left in this option"
          message="It is no longer on the estimate."
          action={{ title: "Back to the estimate", onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return <EstimateRecordScreen title="Option">{renderOption}</EstimateRecordScreen>;
}
