{{template "header" "Safety disclaimer"}}
<p class="summary">Crownline is a navigation aid only. As pilot in command, you remain responsible for the safe operation of your balloon.</p>

<h2>It is not a certified instrument</h2>
<p>No aviation authority has approved Crownline. It does not replace your required instruments, current official charts, your flight manual, an official briefing or a good lookout.</p>

<h2>Data can be missing, late or wrong</h2>
<ul>
  <li><strong>Obstacles.</strong> Many are not mapped, low-voltage power lines above all, and heights are often estimated. No warning does not mean no obstacle.</li>
  <li><strong>Airspace.</strong> NOTAMs and temporary activations are not included. Check them before every flight.</li>
  <li><strong>Traffic.</strong> Only aircraft that transmit ADS-B and are received on the ground appear. Many gliders, balloons and low-flying aircraft do not.</li>
  <li><strong>Weather.</strong> Forecasts come from models. The wind in a valley or near the ground can be very different.</li>
  <li><strong>Altitude.</strong> It depends on your phone’s sensors, the QNH and a terrain model that does not reliably include trees or buildings.</li>
</ul>

<h2>Calculations are estimates</h2>
<p>Trajectories and landing predictions assume that the wind stays as it is. Gas figures come from time and an average rate, so read your gauges. For loading, your flight manual governs.</p>

<h2>Phones and networks fail</h2>
<p>A phone can overheat, run flat, lose its position or silence an alarm. Traffic, crew tracking and push-to-talk need a data connection. Carry a radio, and agree with your crew what to do if you lose contact. Crownline cannot call the emergency services.</p>

<h2>For the crew</h2>
<p>Do not handle the phone while you drive, and ask the landowner before you enter a field.</p>
{{template "footer" .}}
