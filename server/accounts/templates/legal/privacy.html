{% extends "legal/base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block heading %}Privacy policy{% endblock %}
{% block content %}
<p>
  Your diary is private until you put a card in an album and invite someone. Crayday has no ads and
  no tracking. We don’t sell your data or train models on your photos.
</p>

<h2>What we store</h2>
<ul>
  <li>
    <strong>Your account:</strong> your email, your display name, a one-way hash of your password,
    and when each of your devices signed in and was last active. A guest has only a random id.
  </li>
  <li>
    <strong>Your diary:</strong> a reduced copy of each photo that you draw, every drawing made from
    it, its date, title and style, whether you saved it to your photos, your redraw choices and
    notes, and your custom style descriptions.
  </li>
  <li>
    <strong>Your albums:</strong> their names, cards, members, invites and comments, the people that
    you block, and the reports that you send.
  </li>
  <li>
    <strong>Your plan:</strong> which one you have, its period, how much of it you used, and the
    store’s id for your subscription. We never see your payment details.
  </li>
</ul>

<h2>Your photos</h2>
<p>
  Only the photo that you pick leaves your phone. We remove its location and other metadata before
  we store it. It is drawn on our own servers and is not sent to an outside AI service.
</p>
<p>
  To draw a photo, software looks for faces, people and pets in it. It doesn’t identify anyone, and
  no face data is stored. It also checks for unsafe content, and deletes a photo that it refuses.
</p>

<h2>Who can see what</h2>
<p>
  Members of an album see your display name, your comments there, and the current drawing, title and
  date of each card that you add. They can print those cards. They never see your photos, earlier
  drawings, redraw notes or email.
</p>
<p>
  Our staff can see your account details and plan, and they review what is reported. The companies
  that host our servers and deliver our mail handle data only for us.
</p>

<h2>Technical data</h2>
<p>
  Errors and crashes may be reported to Sentry, with technical details such as the app version and
  the kind of phone, and without your photos, diary text or password. To limit abuse, we count
  requests for about an hour under a one-way hash of your IP address or email. Our hosting
  provider’s logs can hold IP addresses. We email you only when you ask for a password
  reset code.
</p>

<h2>On your phone</h2>
<p>
  The app keeps a copy of your recent cards and albums so that they open offline, and removes it
  when you sign out. It remembers that the free drawing was used. Reminders and the app lock work on
  the phone alone.
</p>

<h2>Taking your diary with you</h2>
<p>Account › Export my diary gives you your photos, drawings and entries in one file, for free.</p>

<h2 id="deletion">Deleting</h2>
<p>
  Deleting an entry removes its photo and drawings from our servers and from every album. Account ›
  Delete account removes your account, your diary, the albums that you own, and your cards and
  comments in other albums. Files are erased within minutes, and backups expire within 30 days. If you no longer have the app, write to
  us from your account’s email and we will delete it for you.
</p>
<p>
  A report keeps a copy of the reported title or comment for our review, even if that text is later
  changed or deleted. Reports that you sent stay after you delete your account, without your name.
</p>
<p>
  A guest without an entry is deleted after {{ guest_idle_days }} days without use. Everything else
  stays until you delete it. Copies that you or album members saved or printed are not affected.
</p>
{% endblock %}
