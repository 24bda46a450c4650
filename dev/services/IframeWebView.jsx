import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') }</script>`
const IFRAME_STYLE = { width: '100%', height: '100%', border: 0, position: 'absolute' }

/** Stands in for react-native-webview. A `source.uri` is fetched, so that the bridge can be added to it. */
export function IframeWebView({
  source,
  javaScriptEnabled = true,
  onMessage,
  onError,
  onHttpError,
  onLoadEnd,
  onShouldStartLoadWithRequest,
  style,
  containerStyle
}) {
  const iframeRef = useRef(null)
  const [fetchedHtml, setFetchedHtml] = useState()
  const html = source.html ?? fetchedHtml

  const loadPage = useEffectEvent(async (uri) => {
    try {
      const response = await fetch(uri)
      if (response.ok) setFetchedHtml((await response.text()).replace('<head>', `<head>${BRIDGE_SCRIPT}`))
      else onHttpError?.({ nativeEvent: { statusCode: response.status } })
    } catch (error) {
      onError?.({ nativeEvent: { description: error.message } })
    }
  })

  const handleMessage = useEffectEvent((event) => {
    if (event.source === iframeRef.current?.contentWindow) onMessage?.({ nativeEvent: { data: event.data } })
  })

  useEffect(() => {
    if (source.uri) loadPage(source.uri)
  }, [source.uri])

  useEffect(() => {
    const listener = (event) => handleMessage(event)
    window.addEventListener('message', listener)
    return () => window.removeEventListener('message', listener)
  }, [])

  function handleLoad() {
    iframeRef.current.contentDocument.addEventListener('click', (event) => {
      const url = event.target.closest('a')?.href
      if (
        url &&
        onShouldStartLoadWithRequest?.({ url, navigationType: 'click', isTopFrame: true }) === false
      ) {
        event.preventDefault()
      }
    })
    onLoadEnd?.({ nativeEvent: {} })
  }

  return (
    <View style={[styles.container, containerStyle, style]}>
      {html && (
        <iframe
          ref={iframeRef}
          title="WebView"
          srcDoc={html}
          sandbox={javaScriptEnabled ? undefined : 'allow-same-origin'}
          allow="autoplay"
          onLoad={handleLoad}
          style={IFRAME_STYLE}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 }
})
