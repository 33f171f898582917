import { screen } from "@testing-library/react-native";

import { createFakeDevice, type FakeDevice } from "../../fakes/fakeDevice";
import { advanceTime, press, renderApp } from "../../support/renderApp";

function setNextFile(device: FakeDevice, text: string) {
  device.nextDocument = { fileName: "Run 3.csv", bytes: new TextEncoder().encode(text) };
}

async function openFile(text: string) {
  const device = createFakeDevice();
  setNextFile(device, text);
  const app = await renderApp({ device });
  await press(/^CSV/);
  await advanceTime(500);
  return app;
}

async function chooseOption(controlName: string | RegExp, optionName: string) {
  await press(controlName);
  await press(optionName, "radio");
  await advanceTime(500);
}

it("maps name, t and v to Label, X and Y, and shows the rows in the table (acceptance check 7)", async () => {
  await openFile("name,t,v\nA,0,1\nB,1,3");

  for (const label of ["Role of name: Label", "Role of t: X", "Role of v: Y"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  await press("Import 2 rows");

  expect(await screen.findByLabelText("Row 2, X 1.000000, Y 3.000000, Label B")).toBeOnTheScreen();
});

it("highlights an invalid cell and counts its row", async () => {
  await openFile("t,v\n0,1\n1,n/a\n2,5");

  expect(screen.getByLabelText("n/a, not a number")).toBeOnTheScreen();
  expect(screen.getByText("1 row will be skipped: Y isn’t a number.")).toBeOnTheScreen();
});

it("creates a series for each Y column", async () => {
  const { stores, readSavedProject } = await openFile("t,Control,Treated\n0,1,2\n1,3,4");

  await chooseOption("Role of Treated: Ignore", "Y");
  await press("Import 2 rows");
  await screen.findByLabelText(/^Row 1,/);

  const project = await readSavedProject(stores.projects.state.summaries[0].id);
  expect(project).toMatchObject({
    name: "Run 3",
    content: { series: [{ name: "Control" }, { name: "Treated" }] },
  });
});

it("disables Import, with the reason, while no column is Y", async () => {
  await openFile("t,v\n0,1");

  await chooseOption("Role of v: Y", "Ignore");

  expect(screen.getByText("Choose Y for a column of numbers.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import" })).toBeDisabled();
});

it("previews the first 20 rows", async () => {
  const rows = Array.from({ length: 21 }, (_, index) => `Sample ${index + 1},${index},1`);

  await openFile(["name,t,v", ...rows].join("\n"));

  expect(screen.getAllByText(/^Sample \d+$/)).toHaveLength(20);
});

it("takes the first row for a header when the user says so", async () => {
  await openFile("1,2\n3,4");

  await press("First row is a header", "switch");
  await advanceTime(500);

  expect(screen.getByRole("button", { name: "Import 1 row" })).toBeEnabled();
});

it("recovers from a wrong delimiter", async () => {
  await openFile("t;v\n0;1");

  await chooseOption("Delimiter, Semicolon", "Tab");
  await chooseOption("Delimiter, Tab", "Semicolon");

  expect(screen.getByRole("button", { name: "Import 1 row" })).toBeEnabled();
});

it("offers another file after a refusal", async () => {
  const { device } = await openFile("");
  expect(screen.getByText("This file is empty")).toBeOnTheScreen();

  setNextFile(device, "t,v\n0,1");
  await press("Choose another file");

  expect(await screen.findByRole("button", { name: "Import 1 row" })).toBeOnTheScreen();
});

it("keeps the mapping when the disk is full", async () => {
  const { device } = await openFile("t,v\n0,1");
  device.connection.isDiskFull = true;

  await press("Import 1 row");

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import 1 row" })).toBeEnabled();
});
