import { ChartOverlay } from "@/chart/components/ChartOverlay";
import { ClosedAreaPanel } from "@/chart/components/ClosedAreaPanel";
import { HomeChart } from "@/chart/components/HomeChart";
import { MyLocationButton } from "@/chart/components/MyLocationButton";
import { BreakLines } from "@/layers/components/BreakLines";
import { LayersButton, LayersSheet } from "@/layers/components/LayersSheet";
import { LegendCard } from "@/layers/components/Legends";
import { OceanImage } from "@/layers/components/OceanImage";
import { FlowOverlay } from "@/layers/flow/components/FlowOverlay";
import { StormStatus } from "@/layers/storms/components/StormStatus";
import { StrikeMarkers } from "@/layers/storms/components/StrikeMarkers";
import { ReferenceMarker } from "@/layers/waterMatch/components/ReferenceMarker";
import { WaterMatchButton } from "@/layers/waterMatch/components/WaterMatchButton";
import { WaterMatchChip } from "@/layers/waterMatch/components/WaterMatchChip";
import { LogCatchButton, ObservationButton } from "@/logbook/components/LogButtons";
import { LogMarkers } from "@/logbook/components/LogMarkers";
import { PlacementPrompt } from "@/logbook/components/PlacementPrompt";
import { BoatMarker } from "@/map/components/BoatMarker";
import { MapControls } from "@/map/components/MapControls";
import { OfflineBanner } from "@/offline/components/OfflineBanner";
import { SaveViewButton } from "@/offline/components/SaveViewButton";
import { UnderwayBar } from "@/offline/components/UnderwayBar";
import { SavedShapes } from "@/saved/components/SavedShapes";
import { SaveWaypointButton } from "@/saved/components/SaveWaypointButton";
import { ZonePanel } from "@/saved/components/ZonePanel";
import { LongPressHint } from "@/scoring/components/LongPressHint";
import { PointMarker } from "@/scoring/components/PointMarker";
import { PointSheet } from "@/scoring/components/PointSheet";
import { SpeciesPicker } from "@/scoring/components/SpeciesPicker";
import { selectPoint } from "@/scoring/selectedPoint";
import { TrackButton } from "@/tracks/components/TrackButton";
import { TrackLines } from "@/tracks/components/TrackLines";
import { PlanTripButton, PlanTripHereButton } from "@/trips/components/PlanTripButtons";
import { TripRoute } from "@/trips/components/TripRoute";
import { Messages } from "@/ui/Messages";
import { layout, Row } from "@/ui/Row";
import { useIsNarrow } from "@/ui/theme";
import type { LatLon } from "@core/geo";
import { View } from "react-native";

export default function MapTab() {
  return (
    <View style={layout.fill}>
      <HomeChart onLongPress={selectPoint}>
        <OceanImage />
        <ChartOverlay />
        <BreakLines />
        <SavedShapes />
        <TrackLines />
        <TripRoute />
        <LogMarkers />
        <StrikeMarkers />
        <ReferenceMarker />
        <PointMarker />
        <BoatMarker />
      </HomeChart>
      <FlowOverlay />
      <MapControls
        top={
          <>
            <SpeciesPicker />
            <PlanTripButton />
          </>
        }
        status={
          <>
            <UnderwayBar />
            <StormStatus />
            <WaterMatchChip />
            <PlacementPrompt />
            <OfflineBanner />
            <LongPressHint />
          </>
        }
        tools={
          <>
            <LayersButton />
            <MyLocationButton />
            <SaveViewButton />
          </>
        }
        lowerLeft={
          <>
            <TrackButton />
            <ObservationButton />
          </>
        }
        lowerRight={<LogCatchButton />}
        bottom={<LegendCard />}
      />
      <PointSheet actions={(point) => <PointActions point={point} />} />
      <LayersSheet />
      <ClosedAreaPanel />
      <ZonePanel />
      <Messages />
    </View>
  );
}

function PointActions({ point }: { point: LatLon }) {
  return (
    <Row wrap>
      <SaveWaypointButton point={point} />
      <WaterMatchButton point={point} />
      <View style={useIsNarrow() ? layout.fill : { width: "100%" }}>
        <PlanTripHereButton point={point} />
      </View>
    </Row>
  );
}
