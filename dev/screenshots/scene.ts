import type { AppSession, OpenAppOptions } from '../browser/openApp';

export interface SceneTools {
  /** Opens the app at the viewport being captured. The session closes when the scene ends. */
  openApp(options?: OpenAppOptions): Promise<AppSession>;
  /** Saves the latest session's screen under this state's name. */
  capture(stateName: string): Promise<void>;
}

/** A walk through some screens. Each file in `scenes/` exports its scenes by name. */
export type Scene = (tools: SceneTools) => Promise<void>;
