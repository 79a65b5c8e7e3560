import {useLayoutEffect, useRef, useState, type MouseEvent, type ReactElement} from 'react';
import {findNearest, type LatLng} from '@domain/geography';
import type {MapCanvasProps, MapMarker} from '@/di';
import {projectCoordinates, type Point, type Size} from '@/shared/map/mapProjection';
import {campusFeatures} from './schematicFeatures';

const LIGHT_COLORS = {
  land: '#EEF0EE',
  ground: '#DDEFDD',
  building: '#CBDDCB',
  path: '#FFFFFF',
  text: '#4B5563',
};
const DARK_COLORS = {
  land: '#111827',
  ground: '#14261E',
  building: '#1F3329',
  path: '#374357',
  text: '#9CA8BA',
};
const GROUND_RADIUS_DEGREES = 0.0021;
const BUILDING_SIZE_DEGREES = 0.00016;

type Project = (coordinates: LatLng) => Point;

function toPathData(lines: LatLng[][], project: Project): string {
  return lines
    .map(
      line =>
        `M${line
          .map(project)
          .map(({x, y}) => `${x} ${y}`)
          .join('L')}`,
    )
    .join('');
}

function MarkerView({marker, project}: {marker: MapMarker; project: Project}): ReactElement {
  const {width, height, anchor, moveDurationMs, accessibilityLabel, onPress} = marker;
  const {x, y} = project(marker);
  return (
    <div
      role={onPress ? 'button' : accessibilityLabel && 'img'}
      aria-label={accessibilityLabel}
      onClick={event => {
        event.stopPropagation();
        onPress?.();
      }}
      style={{
        position: 'absolute',
        left: x - width * anchor.x,
        top: y - height * anchor.y,
        width,
        height,
        cursor: 'pointer',
        pointerEvents: onPress ? 'auto' : 'none',
        transition: moveDurationMs
          ? `left ${moveDurationMs}ms linear, top ${moveDurationMs}ms linear`
          : undefined,
      }}>
      {marker.element}
    </div>
  );
}

function MapDrawing(props: MapCanvasProps & {size: Size}): ReactElement {
  const {region, markers, route, isDark, size} = props;
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const project: Project = coordinates => projectCoordinates(coordinates, region, size);
  const scale = size.width / region.lngDelta;
  const campuses = campusFeatures.map(features => ({...features.landmarks[0]!, ...features}));
  const {landmarks, paths, buildings} = findNearest(campuses, region)!;
  const buildingSize = BUILDING_SIZE_DEGREES * scale;
  const lineProps = {fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round'} as const;
  const buildingLines = buildings.map(({lat, lng, rotation}) => [
    {lat, lng},
    {lat: lat + Math.sin(rotation) * 0.00024, lng: lng + Math.cos(rotation) * 0.00024},
  ]);
  return (
    <>
      <svg aria-hidden width={size.width} height={size.height} style={{background: colors.land}}>
        <path
          {...lineProps}
          d={toPathData(paths, project)}
          stroke={colors.ground}
          strokeWidth={2 * GROUND_RADIUS_DEGREES * scale}
        />
        <path
          d={toPathData(buildingLines, project)}
          stroke={colors.building}
          strokeWidth={buildingSize}
        />
        <path {...lineProps} d={toPathData(paths, project)} stroke={colors.path} strokeWidth={5} />
        <path
          {...lineProps}
          d={toPathData([landmarks.slice(0, 4)], project)}
          stroke={colors.path}
          strokeWidth={8}
        />
        {route && (
          <path
            {...lineProps}
            d={toPathData([route.points], project)}
            stroke={route.color}
            strokeWidth={5}
          />
        )}
        <text x={size.width - 20} y={20} textAnchor="end" fontSize={12} fill={colors.text}>
          Preview map
        </text>
      </svg>
      {markers.map(marker => (
        <MarkerView key={marker.id} marker={marker} project={project} />
      ))}
    </>
  );
}

/** Stands in for Google Maps. It does not pan or zoom. */
export function SchematicMap(props: MapCanvasProps): ReactElement {
  const {region, onPress} = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState<Size | null>(null);

  // The region changes whenever the map's size does.
  useLayoutEffect(() => {
    const {clientWidth: width, clientHeight: height} = containerRef.current!;
    if (width > 0) {
      setSize({width, height});
    }
  }, [region.latDelta, region.lngDelta]);

  function handleClick({clientX, clientY, currentTarget}: MouseEvent): void {
    const {left, top, width, height} = currentTarget.getBoundingClientRect();
    onPress?.({
      lat: region.lat - ((clientY - top) / height - 0.5) * region.latDelta,
      lng: region.lng + ((clientX - left) / width - 0.5) * region.lngDelta,
    });
  }

  return (
    <div
      ref={containerRef}
      data-testid="map"
      onClick={handleClick}
      style={{position: 'absolute', inset: 0, overflow: 'hidden'}}>
      {size && <MapDrawing {...props} size={size} />}
    </div>
  );
}
