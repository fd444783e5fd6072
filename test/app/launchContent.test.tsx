import { CHECKPOINT_FILES, LESSON_FILES } from "@/src/data/generated/contentFiles";

import { openTab, pressButton, renderApp } from "../renderApp";
import { openNextItem } from "../renderLesson";

// A mock, unlike a spy, is in place before the app's modules are evaluated, so it also records a read at import.
jest.mock("@/src/data/generated/contentFiles", () => {
  const contentFiles = jest.requireActual("@/src/data/generated/contentFiles");
  for (const { loaders } of [contentFiles.LESSON_FILES, contentFiles.CHECKPOINT_FILES]) {
    for (const id of Object.keys(loaders)) loaders[id] = jest.fn(loaders[id]);
  }
  return contentFiles;
});

function listReadContentIds() {
  return Object.entries({ ...LESSON_FILES.loaders, ...CHECKPOINT_FILES.loaders })
    .filter(([, loader]) => jest.mocked(loader).mock.calls.length > 0)
    .map(([id]) => id);
}

afterEach(() => jest.clearAllMocks());

it("reads no lesson or checkpoint at launch", async () => {
  await renderApp("proMidCourse");

  expect(listReadContentIds()).toEqual([]);
});

it("reads none to list due reviews and a module's lessons", async () => {
  await renderApp("reviewsDue");

  await openTab("Practice");
  await openTab("Path");
  await pressButton(/^Module 1,/);

  expect(listReadContentIds()).toEqual([]);
});

it("reads only the lesson that is opened", async () => {
  await renderApp("midModule1");

  await openNextItem();

  expect(listReadContentIds()).toEqual(["m01-l3"]);
});
