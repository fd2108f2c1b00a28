import { ReportEditorScreen } from '../screens/editor/ReportEditorScreen';
import { UnsentReportScreen } from '../screens/home/UnsentReportScreen';
import { ReportDetailScreen } from '../screens/reports/ReportDetailScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SignatureScreen } from '../screens/signature/SignatureScreen';
import { Stack } from './stack';

export const reportScreens = (
  <>
    <Stack.Screen name="Scan" component={ScanScreen} />
    <Stack.Screen name="ReportEditor" component={ReportEditorScreen} />
    <Stack.Screen
      name="Signature"
      component={SignatureScreen}
      // A stroke to the right must not count as the iOS back swipe.
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="UnsentReport" component={UnsentReportScreen} />
    <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
  </>
);
