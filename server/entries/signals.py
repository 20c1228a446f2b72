from django.dispatch import Signal

# Sent with `entry`, inside the writing transaction, when an entry is created or its title, status
# or current version changes. Deletion is covered by Django's pre_delete and post_delete.
entry_changed = Signal()
