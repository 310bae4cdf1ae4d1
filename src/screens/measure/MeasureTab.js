import { useNavigation } from "@react-navigation/native";

import { ActionTile, ActionTileRow, Button, CardList, EmptyState, Notice, Row, ScreenScroll } from "../../components";
import { WALK_DISCLAIMER } from "../../domain/measurement/describeMeasurement";
import { MeasurementRow } from "./MeasurementRow";
import { MeasurementsChangedNotice } from "./MeasurementsChangedNotice";

export function MeasureTab({ record }) {
  const navigation = useNavigation();
  const { estimate, measurements } = record;
  const openRoute = (name, params) => navigation.navigate(name, { estimateId: estimate.id, ...params });
  const openForm = (params) => openRoute("MeasurementForm", params);

  return (
    <ScreenScroll>
      <MeasurementsChangedNotice record={record} />
      <ActionTileRow>
        <ActionTile
          title="Shape"
          icon="shapes-outline"
          color="blue"
          onPress={() => openForm({ method: "rectangle" })}
        />
        <ActionTile
          title="Known area"
          icon="keypad-outline"
          color="indigo"
          onPress={() => openForm({ method: "direct" })}
        />
        <ActionTile title="Walk" icon="walk-outline" color="green" onPress={() => openRoute("Walk")} />
      </ActionTileRow>
      {measurements.length === 0 ? (
        <EmptyState
          isCompact
          illustration="measure"
          title="Nothing measured yet"
          message="Start with a shape, an area you know, or a walk around the edge. Quantities follow from there."
        />
      ) : (
        <CardList>
          {measurements.map((measurement, index) => (
            <MeasurementRow
              key={measurement.id}
              measurement={measurement}
              measurements={measurements}
              index={index}
              onPress={() => openForm({ measurementId: measurement.id })}
            />
          ))}
        </CardList>
      )}
      {measurements.some(({ method }) => method === "walk") ? (
        <Notice icon="walk" title="Walked areas" message={WALK_DISCLAIMER} />
      ) : null}
      <Row gap={10} align="stretch" isEven>
        <Button
          title="Use template"
          variant="tinted"
          icon="layers-outline"
          onPress={() => openRoute("TemplatePicker")}
        />
        <Button title="Calculator" variant="tinted" icon="calculator-outline" onPress={() => openRoute("Calculator")} />
      </Row>
      <Button
        title="Add a length"
        variant="plain"
        icon="resize-outline"
        onPress={() => openForm({ method: "length" })}
      />
    </ScreenScroll>
  );
}
