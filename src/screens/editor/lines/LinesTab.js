import { useNavigation } from "@react-navigation/native";

import { Button, EmptyState, Row, ScreenScroll } from "../../../components";
import { spacing } from "../../../theme";
import { ChangedSinceSentNotice } from "../../estimates/ChangedSinceSentNotice";
import { openEstimateRoute } from "../../estimates/estimateNavigation";
import { MeasurementsChangedNotice } from "../../measure/MeasurementsChangedNotice";
import { LineList } from "./LineList";
import { UnpricedNotice } from "./UnpricedNotice";

export function LinesTab({ record, onDraggingChange }) {
  const navigation = useNavigation();
  const openRoute = (name) => () => navigation.navigate(name, { estimateId: record.estimate.id });
  const addLineAction = { title: "Add line", icon: "add", onPress: openRoute("LibraryPicker") };
  const templateAction = { title: "Use template", icon: "layers-outline", onPress: openRoute("TemplatePicker") };
  const shareAction = {
    title: "Preview and share",
    onPress: () => openEstimateRoute(navigation, "EstimateDetail", { estimateId: record.estimate.id }),
  };

  if (record.lineItems.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState
          illustration="lines"
          title="No lines yet"
          message="Add materials and services from your price library, or price a whole job from a template."
          action={{ ...addLineAction, variant: "tinted" }}
          secondaryAction={templateAction}
        />
      </ScreenScroll>
    );
  }

  return (
    <LineList
      record={record}
      onDraggingChange={onDraggingChange}
      header={
        <>
          <MeasurementsChangedNotice record={record} />
          <UnpricedNotice record={record} />
          <ChangedSinceSentNotice record={record} action={shareAction} />
        </>
      }
      footer={
        <>
          <Button variant="tinted" {...addLineAction} />
          <Row gap={spacing.xs} justify="space-evenly" isWrapping>
            <Button variant="plain" size="small" {...templateAction} />
            <Button variant="plain" size="small" title="Save as template" onPress={openRoute("SaveTemplate")} />
          </Row>
        </>
      }
    />
  );
}
