{% extends "legal/base.html" %}
{% block title %}Terms of use{% endblock %}
{% block heading %}Terms of use{% endblock %}
{% block content %}
<p>Crayday turns a photo from today into a drawing for your diary. Using it means that you agree to these terms.</p>

<h2>Your account</h2>
<p>
  You must be at least 13, or older where the law requires it. Keep your password to yourself, and
  keep your email current: it is the only way to reset a forgotten password. A guest’s entry can be
  opened only on the phone that made it, until the guest signs up.
</p>

<h2>Your photos and drawings</h2>
<p>
  They are yours. You let us store them, draw them, and show them to the members of the albums that
  you add them to, and nothing more. Use only photos that you have the right to use. Drawings are
  made by software and may not look the way you hoped.
</p>

<h2>What isn’t allowed</h2>
<ul>
  <li>Sexual, violent, hateful or illegal content.</li>
  <li>Harassing people, or sharing pictures of them against their wishes.</li>
  <li>Getting around the limits of a plan, or disrupting the service.</li>
</ul>
<p>
  You can report a drawing, card or comment and block a person in the app. We remove content and
  suspend accounts that break these rules.
</p>

<h2>Plans</h2>
<ul>
  <li>Your first drawing is free, once for each phone and each account.</li>
  <li>
    Basic gives {{ basic_entry_limit }} diaries a month. Premium gives {{ premium_entry_limit }}
    diaries and {{ premium_custom_style_limit }} custom styles a month. Both include every art style
    and saving without a watermark.
  </li>
  <li>
    Redraws and failed drawings don’t count. Unused diaries don’t carry over, and deleting an entry
    doesn’t give one back.
  </li>
  <li>
    Plans are billed by your phone’s app store and renew each month until you cancel there, at least
    24 hours before the period ends. The store handles refunds.
  </li>
  <li>Deleting the app or your account doesn’t cancel a plan.</li>
  <li>
    When a plan ends, you keep your diary and albums. Copies that you save, print or export then
    carry a watermark.
  </li>
</ul>

<h2>The service</h2>
<p>
  We work to keep Crayday available and your diary safe, but provide it as it is, as far as the law
  allows. You can export your diary or delete your account at any time. Nothing here limits your
  rights as a consumer. When these terms change, the date at the top changes too.
</p>
{% endblock %}
