/** Writes the licence list of Settings > About from the installed packages. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_PATH = "src/settings/licences/licences.generated.json";

/** Development dependencies whose output ships: the typeset formulas. */
const EMBEDDED_PACKAGES = ["@mathjax/src"];

/** Dependencies of the frameworks that only run on the developer's machine. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime$)|@types\/|@jest\/|@testing-library\/|babel-|jest-|metro-(?!runtime$)|hermes-|@expo\/(cli|config|env|fingerprint|image-utils|json-file|local-build|metro(?!-runtime$)|plist|prebuild|schema|spawn)|@react-native\/(codegen|community-cli|gradle|babel|metro)|expo-(dev-|modules-autolinking$)|(yargs|commander|semver|glob|tinyglobby|chalk|sharp)$)/;

interface PackageManifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8"));
}

function resolvePackageDirectory(name: string, dependentDirectory: string): string {
  const directory = path.join(dependentDirectory, "node_modules", name);
  if (existsSync(directory)) return directory;
  const parentDirectory = path.dirname(dependentDirectory);
  if (parentDirectory === dependentDirectory) throw new Error(`${name} is not installed`);
  return resolvePackageDirectory(name, parentDirectory);
}

function collectDependencies(directory: string, directoriesByName: Map<string, string>): void {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (directoriesByName.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
    const packageDirectory = resolvePackageDirectory(name, directory);
    directoriesByName.set(name, packageDirectory);
    collectDependencies(packageDirectory, directoriesByName);
  }
}

/** Joins the lines of each paragraph, so that the text wraps to the screen's width. */
function readLicenceText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    .flatMap(({ name }) => readFileSync(path.join(directory, name), "utf8").split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join("\n\n");
}

const rootDirectory = process.cwd();
const directoriesByName = new Map(
  EMBEDDED_PACKAGES.map((name) => [name, resolvePackageDirectory(name, rootDirectory)]),
);
collectDependencies(rootDirectory, directoriesByName);

const texts: string[] = [];
const packages = [...directoriesByName]
  .sort(([firstName], [secondName]) => (firstName < secondName ? -1 : 1))
  .map(([name, directory]) => {
    const { license: licence } = readManifest(directory);
    if (!licence) throw new Error(`The package.json of ${name} has no license field`);
    const text = readLicenceText(directory) || `Published under the ${licence} licence.`;
    if (!texts.includes(text)) texts.push(text);
    return { name, licence, textIndex: texts.indexOf(text) };
  });
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 1)}\n`);
console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`);
