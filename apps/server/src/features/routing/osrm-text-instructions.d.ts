declare module 'osrm-text-instructions' {
  interface Step {
    name?: string;
    ref?: string;
    maneuver: {
      type: string;
      modifier?: string;
      bearing_after?: number;
      exit?: number;
    };
  }

  export default function instructions(version: 'v5'): {
    compile(language: string, step: Step): string;
  };
}
