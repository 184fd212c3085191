export * from './model/usePlaylist'
export * from './ui/Playlist'
