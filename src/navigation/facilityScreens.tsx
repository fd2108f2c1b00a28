import { CorrectFacilityScreen } from '../screens/facilities/CorrectFacilityScreen';
import { EditFacilityScreen } from '../screens/facilities/EditFacilityScreen';
import { FacilityDetailScreen } from '../screens/facilities/FacilityDetailScreen';
import { FacilityFormScreen } from '../screens/facilities/FacilityFormScreen';
import { ReplaceTagScreen } from '../screens/facilities/ReplaceTagScreen';
import { Stack } from './stack';

export const facilityScreens = (
  <>
    <Stack.Screen name="FacilityForm" component={FacilityFormScreen} />
    <Stack.Screen name="FacilityDetail" component={FacilityDetailScreen} />
    <Stack.Screen name="EditFacility" component={EditFacilityScreen} />
    <Stack.Screen name="ReplaceTag" component={ReplaceTagScreen} />
    <Stack.Screen name="CorrectFacility" component={CorrectFacilityScreen} />
  </>
);
