import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useServices } from '../../../services/context'

const RENEWAL_MARGIN_SEC = 60

function createPlayer({ streamUrl, expiresInSec }, fetchedAt) {
  return {
    key: fetchedAt,
    source: { uri: streamUrl },
    renewAt: fetchedAt + (expiresInSec - RENEWAL_MARGIN_SEC) * 1000
  }
}

/**
 * Shows the server's player page, and calls `onFrame` while its picture advances.
 *
 * Every response has a new URL, but a player is replaced only when its URL is about to expire or its
 * page has failed. The replacement loads behind the playing one, and takes over at its first frame.
 */
export function StreamPlayer({ feed, fetchedAt, onFrame }) {
  const { WebView } = useServices()
  const [latestPlayer, setLatestPlayer] = useState(() => createPlayer(feed, fetchedAt))
  const [playingPlayer, setPlayingPlayer] = useState(null)

  if (fetchedAt > latestPlayer.renewAt && fetchedAt !== latestPlayer.key) {
    setLatestPlayer(createPlayer(feed, fetchedAt))
  }

  function renderPlayer(player) {
    function handleMessage({ nativeEvent }) {
      if (nativeEvent.data !== 'frame') return
      setPlayingPlayer(player)
      onFrame()
    }

    function handleFailure() {
      if (player === latestPlayer) setLatestPlayer({ ...player, renewAt: fetchedAt })
    }

    return (
      <View key={player.key} aria-hidden style={StyleSheet.absoluteFill}>
        <WebView
          source={player.source}
          allowsInlineMediaPlayback
          mediaPlaybackRequiresUserAction={false}
          scrollEnabled={false}
          onMessage={handleMessage}
          onError={handleFailure}
          onHttpError={handleFailure}
          onContentProcessDidTerminate={handleFailure}
          onRenderProcessGone={handleFailure}
        />
      </View>
    )
  }

  const isReplacing = playingPlayer && playingPlayer.key !== latestPlayer.key
  return (isReplacing ? [latestPlayer, playingPlayer] : [latestPlayer]).map(renderPlayer)
}
