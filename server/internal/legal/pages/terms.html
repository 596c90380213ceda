{{template "header" "Terms and privacy"}}
<p class="summary">Your flights are yours. We store them to sync your devices, and you can delete them, or your whole account, at any time.</p>

<h2>Using Crownline</h2>
<p>Crownline is a navigation aid for balloon pilots and their crews. By using it you accept these terms and the <a href="disclaimer">safety disclaimer</a>. Keep your email account secure, because it is how you sign in. Do not disrupt the service or copy its map and aviation data in bulk.</p>

<h2>Trial and subscription</h2>
<p>A free 7-day trial starts when you first choose the pilot role. After it, recording, leading a team and exporting need a subscription. Your flights stay readable, and a flight in progress is never cut off. Crew members need no subscription.</p>

<h2>What we store</h2>
<ul>
  <li>Your email address, name, role and subscription status, and when you accepted the disclaimer.</li>
  <li>What you sync: flights with their tracks, balloons, cylinders, load sheets, waypoints, sensitive areas and settings. Load sheets can hold passengers’ names and weights, so ask them first.</li>
  <li>While you are in a team: your last position and the team’s messages. Push-to-talk audio is passed on and never stored.</li>
</ul>

<h2>Who sees it</h2>
<p>Members of a team that you join see your name, position and messages. Our server asks weather, traffic and map providers for data about an area, without your name or address. Our mail provider delivers your sign-in codes. The map view is provided by Google and is subject to Google’s terms and privacy policy.</p>

<h2>Deleting your data</h2>
<p>A deleted flight’s track is removed from the server after 30 days. Deleting your account in Settings removes all your data from the service at once. Backups keep a copy until they are replaced.</p>

<h2>No warranty</h2>
<p>The service and its data are provided as they are, with no promise that they are available, complete or correct. As far as the law allows, we are not liable for loss that results from relying on them. Nothing here limits rights or liability that cannot be limited by law.</p>
{{template "footer" .}}
