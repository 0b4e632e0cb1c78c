import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const LOCALE_DIRECTORY = "src/locales/en";

function listKeys(value: object, prefix = ""): string[] {
  return Object.entries(value).flatMap(([name, child]) =>
    typeof child === "string"
      ? [prefix + name.replace(/_(zero|one|other)$/, "")]
      : listKeys(child, `${prefix}${name}.`),
  );
}

/**
 * Checks that every locale key is used. A key that matches a template literal counts only if
 * each interpolated part also occurs in the source. The type checker covers missing keys.
 */
export function checkLocaleKeys(): void {
  const source = readdirSync("src", { recursive: true, encoding: "utf8" })
    .filter((path) => /\.tsx?$/.test(path) && !path.includes("__tests__"))
    .map((path) => readFileSync(join("src", path), "utf8"))
    .join("\n");
  const words = new Set(source.match(/\w+/g));
  const templates = [...source.matchAll(/\bt\(\s*`([^`]+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, "(\\w+)")}$`),
  );

  const unusedKeys = readdirSync(LOCALE_DIRECTORY)
    .flatMap((name) => listKeys(JSON.parse(readFileSync(join(LOCALE_DIRECTORY, name), "utf8"))))
    .filter((key) => !source.includes(`"${key}"`))
    .filter(
      (key) =>
        !templates.some((template) =>
          template
            .exec(key)
            ?.slice(1)
            .every((part) => words.has(part)),
        ),
    );
  assert.deepEqual(unusedKeys, [], "Unused locale keys");
  console.log("Locale keys: all are used");
}
