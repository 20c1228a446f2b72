from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("styles", "0001_initial")]

    operations = [
        migrations.RenameField(
            model_name="style", old_name="description", new_name="prompt_template"
        ),
        migrations.AddField(
            model_name="style",
            name="sample_key",
            field=models.CharField(default="", max_length=100),
            preserve_default=False,
        ),
    ]
