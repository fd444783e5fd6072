import { startMockGooglePlay } from "../mocks/mockGooglePlay";
import { setUpServer } from "../support/fixtures";
import { TestClock } from "../support/TestClock";

/** Starts a server whose only configured store is the mock Google Play. */
export async function setUpGooglePlay() {
  const clock = new TestClock();
  const googlePlay = await startMockGooglePlay(clock);
  const server = await setUpServer({ clock, stores: { apple: null, google: googlePlay.client } });

  async function createSubscriber(overrides = {}) {
    const learner = await server.signIn();
    const purchase = googlePlay.addPurchase(overrides);
    const receipt = googlePlay.createReceipt(purchase);
    await learner.post("/entitlement", receipt);
    return { learner, purchase, receipt };
  }
  return { clock, googlePlay, server, createSubscriber };
}
