export {LandmarkField} from './components/LandmarkField';
export {LandmarkList} from './components/LandmarkList';
export {findNearbyLandmark, searchLandmarks, toLandmarkPins} from './landmarkSelection';
