import { router, type Href } from 'expo-router'

/** For a path from a link or a notification. An unknown one shows the not-found screen. */
export function openPath(path: string): void {
  router.navigate(path as Href)
}
