export type Platform = 'ios' | 'android';

/** The packages that autolinking links on one platform: root directory by package name. */
export type LinkedPackages = Map<string, string>;
