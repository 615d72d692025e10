import { BoundaryWarnings } from "@/chart/components/BoundaryWarnings";
import { ChartOverlay } from "@/chart/components/ChartOverlay";
import { ClosedAreaPanel } from "@/chart/components/ClosedAreaPanel";
import { HomeChart } from "@/chart/components/HomeChart";
import { MyLocationButton } from "@/chart/components/MyLocationButton";
import { BoatMarks } from "@/helm/components/BoatMarks";
import { OpenHelmButton } from "@/helm/components/HelmButtons";
import { HelmControls } from "@/helm/components/HelmControls";
import { MapMessages } from "@/helm/components/MapMessages";
import { BreakLines } from "@/layers/components/BreakLines";
import { LayersButton, LayersSheet } from "@/layers/components/LayersSheet";
import { LegendCard } from "@/layers/components/LegendCard";
import { OceanImage } from "@/layers/components/OceanImage";
import { WaterSwitch } from "@/layers/components/WaterSwitch";
import { FlowOverlay } from "@/layers/flow/components/FlowOverlay";
import { ShowOnlyChip, ShowOnlyPanel } from "@/layers/showOnly/components/ShowOnlyPanel";
import { StormStatus } from "@/layers/storms/components/StormStatus";
import { StrikeMarkers } from "@/layers/storms/components/StrikeMarkers";
import { ReferenceMarker } from "@/layers/waterMatch/components/ReferenceMarker";
import { WaterMatchButton } from "@/layers/waterMatch/components/WaterMatchButton";
import { WaterMatchChip } from "@/layers/waterMatch/components/WaterMatchChip";
import { CatchChips } from "@/logbook/components/CatchChips";
import { LogCatchButton, ObservationButton } from "@/logbook/components/LogButtons";
import { LogMarkers } from "@/logbook/components/LogMarkers";
import { PlacementPrompt } from "@/logbook/components/PlacementPrompt";
import { useJustLogged } from "@/logbook/logCatch";
import { MapControls } from "@/map/components/MapControls";
import { SearchButton } from "@/mapTools/components/PlaceSearch";
import { RulerButton, RulerPanel } from "@/mapTools/components/RulerPanel";
import { ScaleBar } from "@/mapTools/components/ScaleBar";
import { ToolShapes } from "@/mapTools/components/ToolShapes";
import { WaterReadout } from "@/mapTools/components/WaterReadout";
import { OfflineBanner } from "@/offline/components/OfflineBanner";
import { SaveViewButton } from "@/offline/components/SaveViewButton";
import { ReturnClockBanner } from "@/returnClock/components/ReturnClockCard";
import { SavedShapes } from "@/saved/components/SavedShapes";
import { SaveWaypointButton } from "@/saved/components/SaveWaypointButton";
import { ZonePanel } from "@/saved/components/ZonePanel";
import { LongPressHint } from "@/scoring/components/LongPressHint";
import { PointMarker } from "@/scoring/components/PointMarker";
import { PointSheet } from "@/scoring/components/PointSheet";
import { SpeciesPicker } from "@/scoring/components/SpeciesPicker";
import { selectPoint } from "@/scoring/selectedPoint";
import { BestWaterPanel } from "@/spots/components/BestWaterPanel";
import { SpotButtons } from "@/spots/components/SpotButtons";
import { SpotMarkers } from "@/spots/components/SpotMarkers";
import { WhereNextPanel } from "@/spots/components/WhereNextPanel";
import { useIsAtHelm } from "@/steering";
import { GoButton } from "@/steering/components/GoButton";
import { TrackButton } from "@/tracks/components/TrackButton";
import { TrackLines } from "@/tracks/components/TrackLines";
import { AddToTripButton } from "@/trips/components/AddToTripButton";
import { BarBanner } from "@/trips/components/BarBanner";
import { PlanTripButton, PlanTripHereButton } from "@/trips/components/PlanTripButtons";
import { StopsPanel } from "@/trips/components/StopsPanel";
import { TripRoute } from "@/trips/components/TripRoute";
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
        <SpotMarkers />
        <PointMarker />
        <ToolShapes />
        <BoatMarks />
      </HomeChart>
      <FlowOverlay />
      {useIsAtHelm() ? <HelmControls /> : <ChartControls />}
      <PointSheet actions={(point) => <PointActions point={point} />} />
      <LayersSheet />
      <BestWaterPanel />
      <WhereNextPanel />
      <ShowOnlyPanel />
      <ClosedAreaPanel />
      <ZonePanel />
      <StopsPanel />
      <RulerPanel />
      <MapMessages />
    </View>
  );
}

function ChartControls() {
  return (
    <MapControls
      top={
        <>
          <SpeciesPicker />
          <SearchButton />
          <PlanTripButton />
        </>
      }
      layerSwitch={<WaterSwitch />}
      status={
        <>
          <ReturnClockBanner />
          <BarBanner />
          <StormStatus />
          <BoundaryWarnings />
          <WaterMatchChip />
          <ShowOnlyChip />
          <PlacementPrompt />
          <OfflineBanner />
          <WaterReadout />
          <LongPressHint />
        </>
      }
      tools={
        <>
          <LayersButton />
          <OpenHelmButton />
        </>
      }
      moreTools={
        <>
          <MyLocationButton />
          <RulerButton />
          <SaveViewButton />
        </>
      }
      scale={<ScaleBar />}
      suggestions={<SpotButtons />}
      corrections={useJustLogged() && <CatchChips isFloating />}
      lowerLeft={
        <>
          <TrackButton />
          <ObservationButton />
        </>
      }
      lowerRight={<LogCatchButton />}
      bottom={<LegendCard />}
    />
  );
}

function PointActions({ point }: { point: LatLon }) {
  return (
    <Row wrap>
      <SaveWaypointButton point={point} />
      <WaterMatchButton point={point} />
      <Row style={useIsNarrow() ? layout.fill : { width: "100%" }}>
        <GoButton target={{ ...point, name: "Chosen spot" }} />
        <AddToTripButton place={{ ...point, name: null }} />
        <View style={layout.fill}>
          <PlanTripHereButton point={point} />
        </View>
      </Row>
    </Row>
  );
}
