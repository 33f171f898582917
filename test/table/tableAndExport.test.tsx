import { screen } from "@testing-library/react-native";

import type { Project } from "@/projects/types";

import { addFits, removeLastPoint } from "../support/fits";
import { buildProject, buildSampleProject } from "../support/projects";
import { advanceTime, killApp, press, renderApp, typeText } from "../support/renderApp";
import { buildCsvProject } from "./tableProjects";

const TABLE_URL = "/project/project-1?view=table";
const EXPORT_URL = "/project/project-1/export";

async function openTable(project: Project = buildCsvProject("x,y\n3,30\n1,10\n2,20")) {
  const app = await renderApp({ url: TABLE_URL, projects: [project] });
  const getPoints = () => app.getProject().content.series[0].points;
  return { ...app, getPoints, getYValues: () => getPoints().map(({ y }) => y) };
}

async function selectRows(...rowNumbers: number[]) {
  await press("Select rows");
  for (const rowNumber of rowNumbers) await press(new RegExp(`^Row ${rowNumber},`), "checkbox");
}

describe("table", () => {
  it("shows an edited value", async () => {
    await openTable();

    await press(/^Row 2,/);
    await typeText("Y", "1,35e-8");
    await press("Save");

    expect(screen.getByLabelText("Row 2, X 1.000000, Y 1.350000e-8")).toBeOnTheScreen();
  });

  it("keeps every digit of the cells that are not edited", async () => {
    const x = 0.1 + 0.2;
    const { getPoints } = await openTable(buildProject([[x, 1]]));

    await press(/^Row 1,/);
    await typeText("Y", "2");
    await press("Save");

    expect(getPoints()).toMatchObject([{ x, y: 2 }]);
  });

  it("adds a row without a gesture on the image", async () => {
    const { getPoints } = await openTable(buildSampleProject(0));

    await press("Add a row");
    await typeText("X", "5");
    await typeText("Y", "0.5");
    await press("Add");

    expect(getPoints()).toMatchObject([{ x: 5, y: 0.5, pixel: { px: expect.any(Number) } }]);
  });

  it("keeps the editor open with an error beside an invalid number", async () => {
    const { getYValues } = await openTable();

    await press(/^Row 1,/);
    await typeText("Y", "5k");
    await press("Save");

    expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
    expect(getYValues()).toEqual([30, 10, 20]);
  });

  it("says when the edited row was removed while its editor was open", async () => {
    await openTable();
    await selectRows(1);
    await press("Delete selected rows");
    await press("Undo");

    await press(/^Row 1,/);
    await typeText("Y", "31");
    await press("Redo");
    await press("Save");

    expect(screen.getByText(/^This row was deleted/)).toBeOnTheScreen();
  });

  it("asks before it discards typed text", async () => {
    await openTable();

    await press(/^Row 1,/);
    await typeText("Y", "31");
    await press("Close");
    await press("Cancel");

    expect(screen.getByLabelText("Y")).toHaveDisplayValue("31");
  });

  it("sorts by X, and the other way on a second press", async () => {
    const { getYValues } = await openTable();

    await press(/^Sort by X/);
    await advanceTime(100);
    expect(getYValues()).toEqual([10, 20, 30]);
    await press(/^Sort by X/);
    await advanceTime(100);
    expect(getYValues()).toEqual([30, 20, 10]);
  });

  it("deletes several rows as one undo step", async () => {
    const { getYValues } = await openTable();

    await selectRows(1, 3);
    await press("Delete selected rows");
    expect(getYValues()).toEqual([10]);
    await press("Undo");
    expect(getYValues()).toEqual([30, 10, 20]);
  });

  it("marks rows that are excluded from fits", async () => {
    await openTable();

    await selectRows(2);
    await press("Exclude from fits");

    expect(screen.getByLabelText(/^Row 2,.*excluded from fits$/)).toBeOnTheScreen();
  });

  it("copies rows with tabs and the region's decimal separator", async () => {
    const { device } = await openTable();
    device.decimalSeparator = ",";

    await selectRows(2);
    await press("Copy selected rows");
    await advanceTime(100);

    expect(device.clipboardText).toBe("x\ty\n1,000000\t10,000000\n");
  });

  it("warns about overlapping bars", async () => {
    await openTable(buildCsvProject("binLow,binHigh,height\n0,2,1\n1,3,1\n3,4,1"));

    expect(await screen.findByText("2 bars overlap. Check their edges.")).toBeOnTheScreen();
  });
});

describe("export", () => {
  async function exportFile() {
    await press("Export");
    await advanceTime(100);
  }

  it("shares a header and five rows (acceptance check 11)", async () => {
    const { device } = await openTable(buildSampleProject(5));

    await press("Share");
    await screen.findByText("Export CSV");
    await exportFile();

    const [{ fileName, text }] = device.sharedFiles;
    expect(fileName).toBe("Yeast growth, fig. 2.csv");
    expect(text).toMatch(/^Time \(h\),Optical density\n(\d+\.\d{6},\d+\.\d{6}\n){5}$/);
  });

  it("shares one series", async () => {
    const projects = [buildCsvProject("x,y,series\n1,2,A\n3,4,B")];
    const { device } = await renderApp({ url: EXPORT_URL, projects });

    await press("Series, All series");
    await press("B", "radio");
    await exportFile();

    expect(device.sharedFiles[0].text).toBe("x,y\n3.000000,4.000000\n");
  });

  it("moves to semicolons for a decimal comma, and remembers both after a restart", async () => {
    const { device } = await renderApp({
      url: EXPORT_URL,
      projects: [buildProject([[1.5, 2.25]])],
    });
    await press("Comma (1,5)", "tab");
    await killApp(device);

    await renderApp({ url: EXPORT_URL, device });
    await exportFile();

    expect(device.sharedFiles[0].text).toBe("x;y\n1,500000;2,250000\n");
  });

  it("starts a file that is not ASCII with a BOM", async () => {
    const { device } = await renderApp({
      url: EXPORT_URL,
      projects: [buildCsvProject("µm,y\n1,2")],
    });

    await exportFile();

    expect(device.sharedFiles[0].text).toMatch(/^\uFEFFµm,y/);
  });

  it("says when the file cannot be shared", async () => {
    const { device } = await renderApp({ url: EXPORT_URL, projects: [buildProject([[1, 2]])] });
    jest.spyOn(device.services.sharing, "shareTextFile").mockRejectedValue(new Error("ENOSPC"));

    await exportFile();

    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });

  describe("of a fitted curve", () => {
    const url = `${EXPORT_URL}?seriesId=series-1&modelId=linear`;
    const buildFittedProject = () =>
      addFits(buildProject([1, 2, 3, 4, 5].map((x) => [x, 2 * x])), ["linear"]);

    it("shares the typed number of samples", async () => {
      const { device } = await renderApp({ url, projects: [buildFittedProject()] });

      await typeText("Samples", "101");
      await exportFile();

      const lines = device.sharedFiles[0].text.trimEnd().split("\n");
      expect([lines.length, lines[2]]).toEqual([102, "1.040000,2.080000"]);
    });

    it("marks a stale fit", async () => {
      await renderApp({ url, projects: [removeLastPoint(buildFittedProject())] });

      expect(await screen.findByText(/^This fit is stale/)).toBeOnTheScreen();
    });
  });
});
