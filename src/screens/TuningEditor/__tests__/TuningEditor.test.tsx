import { fireEvent, screen } from "@testing-library/react-native";

import { selectSegment, tap } from "@test/playerActions";
import { renderApp } from "@test/renderApp";

const DROP_E = { name: "Drop E", openNotes: [64, 59, 55, 50, 45, 40, 35, 28] };

async function openEditor(buttonName = "New tuning", sample = {}) {
  await renderApp(sample);
  await tap(/^Tunings/);
  await tap(buttonName);
}

function typeName(name) {
  fireEvent.changeText(screen.getByLabelText("Name"), name);
}

test("a template fills the name and the notes", async () => {
  await openEditor();
  await tap(/^Start from a template/);
  await tap(/^DADGAD/);
  await tap("Save and use");
  expect(screen.getByRole("radio", { name: "DADGAD, D2 A2 D3 G3 A3 D4" })).toBeChecked();
});

test("a template keeps a typed name", async () => {
  await openEditor();
  typeName("Celtic");
  await tap(/^Start from a template/);
  await tap(/^DADGAD/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Celtic");
});

test("an empty name is rejected with a message", async () => {
  await openEditor();
  await tap("Save and use");
  expect(screen.getByText("Give this tuning a name.")).toBeOnTheScreen();
});

test("a built-in name in another case is rejected and kept in the field", async () => {
  await openEditor();
  typeName(" 6-string drop d ");
  await tap("Save and use");
  expect(screen.getByText("You already have a tuning with this name.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue(" 6-string drop d ");
});

test("an out-of-range note is rejected with a message", async () => {
  await openEditor();
  typeName("Too low");
  await tap("String 6, E2");
  await selectSegment("0");
  await tap("Done");
  await tap("Save and use");
  expect(screen.getByText("E0 is out of range. Use F♯0 to E5.")).toBeOnTheScreen();
});

test("a name with template syntax stays text", async () => {
  await openEditor(/^Edit/, { tunings: [{ ...DROP_E, name: "<b>{{name}} $t(common.back)" }] });
  await tap("Delete tuning");
  expect(
    screen.getByText(/^“<b>\{\{name\}\} \$t\(common\.back\)” will be removed/),
  ).toBeOnTheScreen();
});

test("going to 6 strings and back to 8 keeps the low strings", async () => {
  await openEditor("Edit Drop E", { tunings: [DROP_E] });
  await selectSegment("6 strings");
  await selectSegment("8 strings");
  expect(screen.getByRole("button", { name: "String 8, E1" })).toBeOnTheScreen();
});

test("changing the active tuning's string count leaves a valid setup", async () => {
  await openEditor("Edit Drop E", { tunings: [DROP_E], setup: { strings: [7, 8] } });
  await selectSegment("6 strings");
  await tap("Save");
  await tap("Back");
  await tap("New Quiz");
  expect(screen.getByText("78 positions")).toBeOnTheScreen();
});

test("leaving with unsaved changes asks first", async () => {
  await openEditor();
  await tap("Decrease String 6");
  await tap("Back");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});
