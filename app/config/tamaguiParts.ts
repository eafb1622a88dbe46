// The bundlers and Jest read this file wherever "tamagui" is imported. The package's own index would
// put every one of its components into the phone bundles, since Metro drops no unused code.
export * from "@tamagui/core"
export { ScrollView } from "@tamagui/scroll-view"
export { XStack, YStack } from "@tamagui/stacks"
