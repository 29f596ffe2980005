import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import type { EditorParams, RootScreenProps } from '../../routes';
import { useStackOptions } from '../../ui/useStackOptions';
import { renderScreenLayout } from '../shared/ScreenErrorBoundary';
import { RifleFormScreen } from './form/RifleFormScreen';
import { CustomLoadFormScreen } from './loads/CustomLoadFormScreen';
import { CustomLoadsScreen } from './loads/CustomLoadsScreen';
import { LoadPickerScreen } from './loads/LoadPickerScreen';
import { RifleEditorContext, useCreateRifleEditor } from './rifleEditorContext';
import { RulerScreen } from './ruler/RulerScreen';

const Stack = createNativeStackNavigator<EditorParams>();

/** The rifle form, the load picker and the ruler, around one draft. */
export function RifleEditor({ route }: RootScreenProps<'RifleEditor'>): ReactElement {
  const editor = useCreateRifleEditor(route.params);
  const stackOptions = useStackOptions();
  return (
    <RifleEditorContext value={editor}>
      <FormProvider {...editor.form}>
        <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={stackOptions}>
          <Stack.Screen name="RifleForm" component={RifleFormScreen} />
          <Stack.Screen name="LoadPicker" component={LoadPickerScreen} />
          <Stack.Screen name="CustomLoads" component={CustomLoadsScreen} />
          <Stack.Screen name="CustomLoadForm" component={CustomLoadFormScreen} />
          <Stack.Screen name="Ruler" component={RulerScreen} options={{ gestureEnabled: false }} />
        </Stack.Navigator>
      </FormProvider>
    </RifleEditorContext>
  );
}
