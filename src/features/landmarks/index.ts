export {LandmarkField} from './components/LandmarkField';
export {LandmarkList} from './components/LandmarkList';
export {NoLandmarksState} from './components/NoLandmarksState';
export {findNearbyLandmark, isNearby, searchLandmarks, toLandmarkPins} from './landmarkSelection';
