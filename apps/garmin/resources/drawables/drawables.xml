<drawables>
  <bitmap id="LauncherIcon" filename="launcher_icon.png" />
</drawables>
