import {
  type ComponentType,
  type ReactElement,
  type RefObject,
  useEffect,
  useMemo,
  useState,
} from "react"
import { Platform } from "react-native"
import {
  CommonActions,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"

import type { RootParams } from "@/screens/ScreenProps"
import { useGateways } from "@/services/hooks/useGateways"
import { useAppDispatch, useAppSelector, useAppStore } from "@/store/hooks"
import { destinationReached } from "@/store/workspaceSlice"
import { COLOURS } from "@/tamagui.config"

import { loadScreensAfterPaint } from "./deferredScreens"
import { HomeTabs } from "./HomeTabs"
import { hasTabs, homeState, launchLink, LINK_PREFIX, linkConfig, stateAt } from "./links"
import { ScreenChrome } from "./ScreenChrome"
import type { Audience } from "./screenList"
import { screensFor } from "./screens"
import { forgetWantedPath, readWantedPath, rememberWantedPath } from "./wantedPath"

const Stack = createNativeStackNavigator<RootParams>()

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLOURS.page } }

interface AudienceStackProps {
  audience: Audience
  /** Whether an earlier stack has already used the address that the app was opened at. */
  startedRef: RefObject<boolean>
}

/** One audience's screens, with a history of its own. */
export function AudienceStack({ audience, startedRef }: AudienceStackProps): ReactElement {
  const store = useAppStore()
  const { storage } = useGateways()
  const dispatch = useAppDispatch()
  const navigation = useNavigationContainerRef<RootParams>()
  const [ready, setReady] = useState(false)
  const screens = useMemo(() => screensFor(audience), [audience])

  const [initialState] = useState(() => {
    if (!startedRef.current) return undefined
    const wanted = readWantedPath(storage)
    const linked = wanted && stateAt(wanted, audience, store.getState())
    return linked || homeState(audience, store.getState())
  })

  const linking = useMemo<LinkingOptions<RootParams>>(
    () => ({
      prefixes: [LINK_PREFIX],
      // A phone keeps its launch link for good, and only the first stack may use it.
      getInitialURL: () => (initialState ? null : launchLink()),
      config: linkConfig(audience),
      getStateFromPath: (path) => {
        const home = homeState(audience, store.getState())
        // This stack knows its own history entries, so any other was made before it began.
        if (initialState && Platform.OS === "web") return home
        const linked = stateAt(path, audience, store.getState())
        if (!linked && audience === "signedOut") rememberWantedPath(storage, path)
        return linked ?? home
      },
    }),
    [audience, initialState, storage, store],
  )

  const destination = useAppSelector((state) => state.workspace.destination)
  useEffect(() => {
    if (!ready || !destination) return
    dispatch(destinationReached())
    const { screen, params } = destination
    // Pushed, so that another record's alert never takes over a half-filled form.
    navigation.dispatch(
      screens.some(([name]) => name === screen)
        ? StackActions.push(screen, params)
        : CommonActions.navigate("Home", undefined, { pop: true }),
    )
  }, [destination, dispatch, navigation, ready, screens])

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={linking}
      initialState={initialState}
      documentTitle={{
        formatter: (options) => [options?.title, "Shift Timesheet"].filter(Boolean).join(" · "),
      }}
      onReady={() => {
        startedRef.current = true
        setReady(true)
        if (audience === "signedOut") return
        forgetWantedPath(storage)
        loadScreensAfterPaint()
      }}
    >
      <Stack.Navigator
        initialRouteName={homeState(audience, store.getState()).routes[0]?.name as keyof RootParams}
        screenOptions={{ headerShown: false }}
      >
        {hasTabs(audience) && (
          <Stack.Screen name="Home">{() => <HomeTabs side={audience} />}</Stack.Screen>
        )}
        {screens.map(([name, { title, component }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootParams}
            component={component as ComponentType}
            options={{ title }}
            layout={({ children }) => <ScreenChrome title={title}>{children}</ScreenChrome>}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
