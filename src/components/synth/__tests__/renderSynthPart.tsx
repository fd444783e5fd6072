import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { createRef } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { INIT_PATCH } from "@/domain/synth/patch";
import { ServicesContext } from "@/src/hooks/useServices";
import { createPatchStore } from "@/src/stores/patchStore";
import { FakeSynthEngine } from "@/test/fakes/FakeSynthEngine";

const Stack = createNativeStackNavigator();

/** Renders `renderPart(store)` alone on a focused screen. */
export function renderSynthPart(renderPart, startPatch = INIT_PATCH) {
  const synthEngine = new FakeSynthEngine();
  const store = createPatchStore(startPatch, (patch) => synthEngine.setPatch(patch));
  const navigation = createRef();

  jest.useFakeTimers();
  render(
    <GestureHandlerRootView>
      <ServicesContext value={{ synthEngine }}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Part">{() => renderPart(store)}</Stack.Screen>
            <Stack.Screen name="Other">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  return { store, synthEngine, leaveScreen: () => act(() => navigation.current.navigate("Other")) };
}
