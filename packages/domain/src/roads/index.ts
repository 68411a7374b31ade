export { buildRoads } from './build';
export { readRoadFile, type RoadFile, type RoadSkip } from './geojson';
export { RoadGraph } from './graph';
export { minutesPerKm, type Access, type Pace, type Spot, type Way } from './model';
export { PointIndex } from './point-index';
export { edgeRow, type EdgeRow } from './rows';
export { straightRoads } from './straight';
export { RoadTree } from './tree';
export { measureWay, retracedKm, shapeOfWay, straightWay, wayThrough } from './ways';
