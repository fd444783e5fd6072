import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import { seedLearner } from "@/dev/seeded-learners/seedLearner";
import { HOUR_MS, SECOND_MS } from "@/domain/time";
import { EMAIL, TestDevice } from "@/test/builders/TestDevice";

import { useCourseAccess } from "../useAccess";
import { useUncelebratedAchievements } from "../useAchievements";
import { useDueReviewStepIds, useHearts, useStreak } from "../useProgress";
import { StoresContext, useRunningStores, useStores } from "../useStores";
import { useToday } from "../useTime";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick"] }));

async function renderStoreHook<Value>(useValue: () => Value) {
  const device = new TestDevice();
  await seedLearner(device, {
    account: device.api.createSession(EMAIL),
    heartCount: 2,
    streakDays: 3,
    dueReviews: 2,
  });

  function StoresProvider({ children }) {
    return <StoresContext value={useRunningStores(device)}>{children}</StoresContext>;
  }
  const { result } = renderHook(() => ({ value: useValue(), stores: useStores() }), {
    wrapper: StoresProvider,
  });
  await act(() => result.current.stores.syncNow());
  return { result, clock: device.clock, stores: result.current.stores };
}

function waitForTick() {
  return act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
}

it("refills a heart while the app is open", async () => {
  const { result, clock } = await renderStoreHook(useHearts);
  clock.shiftTime(4 * HOUR_MS);

  await waitForTick();

  expect(result.current.value.count).toBe(3);
});

it("changes the date on foreground, without waiting for a tick", async () => {
  const { result, clock } = await renderStoreHook(useToday);
  const [, notifyAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  clock.shiftTime(12 * HOUR_MS);

  await act(async () => notifyAppState("active"));

  expect(result.current.value).toBe("2027-01-11");
});

it("renders nothing for a tick and a sync that change nothing", async () => {
  const { result, clock, stores } = await renderStoreHook(function usePathData() {
    return [useHearts(), useStreak(), useCourseAccess(), useDueReviewStepIds()];
  });
  const previousRender = result.current;
  clock.shiftTime(HOUR_MS);

  await waitForTick();
  await act(() => stores.syncNow());

  expect(result.current).toBe(previousRender);
});

it("lists an achievement to celebrate as soon as it is unlocked", async () => {
  const { result, stores } = await renderStoreHook(useUncelebratedAchievements);

  await act(() => stores.progressActions.completeLesson({ lessonId: "m01-l1", isPerfect: false }));

  expect(result.current.value).toMatchObject([{ title: "First Sound" }]);
});
