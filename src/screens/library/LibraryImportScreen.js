import { useState } from "react";

import {
  BusyState,
  Button,
  EmptyState,
  getErrorMessage,
  Notice,
  PagedList,
  Screen,
  SegmentedControl,
  showToast,
  Text,
} from "../../components";
import { applyLibraryImport, previewLibraryImport } from "../../services/library/libraryCsv";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { formatDecimal } from "../../utils/decimal";
import { formatCount } from "../../utils/text";
import { IMPORT_GROUPS } from "./importGroups";

function ImportPreview({ plan, screenProps, onImport, onClose }) {
  const groups = Object.keys(IMPORT_GROUPS);
  const [shownGroup, setShownGroup] = useState(groups.find((group) => plan[group].length > 0));
  const importCount = plan.newItems.length + plan.changedItems.length;

  const groupOptions = groups.map((group) => ({
    value: group,
    label: IMPORT_GROUPS[group].label,
    renderIcon: (color) => (
      <Text variant="heading" color={color} isTabular>
        {formatDecimal(plan[group].length)}
      </Text>
    ),
  }));
  const notice =
    plan.errors.length > 0 ? (
      <Notice
        tone="amber"
        icon="alert-circle"
        message={`${formatCount(plan.errors.length, "row")} can’t be imported and will be skipped.`}
      />
    ) : (
      <Notice
        icon="eye"
        message={importCount > 0 ? "Nothing changes until you import." : "Your library already matches this file."}
      />
    );

  return (
    <Screen
      {...screenProps}
      layout="list"
      toolbar={
        <SegmentedControl label="Rows" role="tab" options={groupOptions} value={shownGroup} onChange={setShownGroup} />
      }
      bottomBar={
        importCount > 0 ? (
          <Button
            title={`Import ${formatCount(importCount, "item")}`}
            haptic="save"
            onPress={() => onImport(importCount)}
          />
        ) : (
          <Button title="Done" onPress={onClose} />
        )
      }
    >
      <PagedList
        key={shownGroup}
        query={{ items: plan[shownGroup] }}
        keyExtractor={(row, index) => String(index)}
        renderRow={IMPORT_GROUPS[shownGroup].renderRow}
        header={notice}
        empty={
          <Text variant="caption" align="center">
            No {IMPORT_GROUPS[shownGroup].label.toLowerCase()} rows in this file.
          </Text>
        }
      />
    </Screen>
  );
}

export function LibraryImportScreen({ navigation, route }) {
  const { uri, fileName } = route.params;
  const runService = useServiceRunner();
  const [isImporting, setIsImporting] = useState(false);
  // The import's own commit must not read the file again.
  const { data: plan, error } = useServiceQuery(previewLibraryImport, { uri }, { isEnabled: !isImporting });
  const screenProps = { title: "Import prices", subtitle: fileName, header: "close" };
  const closeScreen = () => navigation.goBack();

  async function importPlan(importCount) {
    setIsImporting(true);
    await runService(applyLibraryImport, { plan });
    showToast({ message: `${formatCount(importCount, "item")} imported` });
    closeScreen();
  }

  if (plan) return <ImportPreview plan={plan} screenProps={screenProps} onImport={importPlan} onClose={closeScreen} />;
  return (
    <Screen {...screenProps}>
      {error ? (
        <EmptyState
          illustration="error"
          title="This file can’t be imported"
          message={`${getErrorMessage(error)} Your library has not changed.`}
          action={{ title: "Back to the library", onPress: closeScreen }}
        />
      ) : (
        <BusyState message="Reading the file…" />
      )}
    </Screen>
  );
}
