import type { z } from "zod/v3";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { MetronomeConfig } from "@/lib/metronome/config";
import { normalizeTuningName } from "@/lib/music/tuningRules";
import { STANDARD_TUNINGS, type StringCount, type Tuning } from "@/lib/music/tunings";
import type { QuizSetup } from "@/lib/quiz/types";
import type { Clock } from "@/services/clock";

import { createNextId } from "../ids";
import type { Repository } from "../persistence/repository";
import {
  DEFAULT_PREFERENCES,
  findTuning,
  getActiveTuning,
  metronomeSchema,
  type Preferences,
  type Settings,
  settingsSchema,
  tuningsSchema,
} from "./preferences";

type TuningFields = Pick<Tuning, "name" | "openNotes">;

/** Owns settings, custom tunings and the metronome configuration. */
export class PreferencesStore {
  readonly state: StoreApi<Preferences>;

  private constructor(
    preferences: Preferences,
    private readonly repository: Repository,
    private readonly clock: Clock,
  ) {
    this.state = createStore(() => preferences);
  }

  static async load(repository: Repository, clock: Clock): Promise<PreferencesStore> {
    async function loadCollection<Name extends keyof Preferences>(
      collection: Name,
      schema: z.ZodType<Preferences[Name]>,
    ): Promise<Preferences[Name]> {
      const defaultValue = DEFAULT_PREFERENCES[collection];
      return (await repository.load({ collection }, schema, () => defaultValue)) ?? defaultValue;
    }
    const [settings, tunings, metronome] = await Promise.all([
      loadCollection("settings", settingsSchema),
      loadCollection("tunings", tuningsSchema),
      loadCollection("metronome", metronomeSchema),
    ]);
    return new PreferencesStore({ settings, tunings, metronome }, repository, clock);
  }

  updateSettings(changes: Partial<Settings>): void {
    this.commit("settings", { ...this.state.getState().settings, ...changes });
  }

  updateMetronome(changes: Partial<MetronomeConfig>): void {
    this.commit("metronome", { ...this.state.getState().metronome, ...changes });
  }

  /** Remembers `setup` without its pitch class limit, which applies to one visit only. */
  saveLastSetup(stringCount: StringCount, setup: QuizSetup): void {
    const { lastSetup } = this.state.getState().settings;
    this.updateSettings({
      lastSetup: { ...lastSetup, [stringCount]: { ...setup, pitchClasses: null } },
    });
  }

  activateTuning({ id, stringCount }: Tuning): void {
    const { lastTuningIds } = this.state.getState().settings;
    this.updateSettings({
      activeTuningId: id,
      lastTuningIds: { ...lastTuningIds, [stringCount]: id },
    });
  }

  /** Activates the tuning last used with `stringCount`, or its standard tuning. */
  activateStringCount(stringCount: StringCount): void {
    const preferences = this.state.getState();
    const tuning = findTuning(preferences, preferences.settings.lastTuningIds[stringCount]);
    this.activateTuning(
      tuning?.stringCount === stringCount ? tuning : STANDARD_TUNINGS[stringCount],
    );
  }

  /** `fields` must satisfy the rules in `lib/music/tuningRules`. */
  createTuning(fields: TuningFields): Tuning {
    const { tunings } = this.state.getState();
    const epochMs = this.clock.getEpochMs();
    const id = createNextId(tunings, epochMs);
    const createdAt = new Date(epochMs).toISOString();
    const tuning = { id, ...normalizeFields(fields), builtIn: false, createdAt };
    this.commit("tunings", [...tunings, tuning]);
    return tuning;
  }

  updateTuning(tuning: Tuning, fields: TuningFields): void {
    const { tunings, settings } = this.state.getState();
    const updated = { ...tuning, ...normalizeFields(fields) };
    this.commit(
      "tunings",
      tunings.map((other) => (other.id === tuning.id ? updated : other)),
    );
    if (settings.activeTuningId === tuning.id) this.activateTuning(updated);
  }

  deleteTuning(id: string): void {
    const preferences = this.state.getState();
    const activeTuning = getActiveTuning(preferences);
    // Settings are written first, so a process kill never leaves them naming a deleted tuning.
    if (activeTuning.id === id) this.activateTuning(STANDARD_TUNINGS[activeTuning.stringCount]);
    this.commit(
      "tunings",
      preferences.tunings.filter((tuning) => tuning.id !== id),
    );
  }

  private commit<Name extends keyof Preferences>(collection: Name, value: Preferences[Name]): void {
    this.repository.write({ collection }, value);
    this.state.setState({ [collection]: value });
  }
}

function normalizeFields({
  name,
  openNotes,
}: TuningFields): TuningFields & { stringCount: StringCount } {
  return {
    name: normalizeTuningName(name),
    stringCount: openNotes.length as StringCount,
    openNotes,
  };
}
